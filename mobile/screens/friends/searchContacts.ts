import type { ContactNumber } from "@/services/contacts/ContactService";

/** Lower case without accents, and with "ue" equal to "ü", so a name matches however it is typed. */
function normalizeName(text: string): string {
    return text
        .toLowerCase()
        .normalize("NFD")
        .replace(/[\u0300-\u036f]/g, "")
        .replaceAll("ß", "ss")
        .replaceAll("ı", "i")
        .replace(/([aou])e/g, "$1");
}

const extractDigits = (text: string) => text.replace(/\D/g, "");

/** Matches every word of `searchText` in the name, or its digits in the number. */
export function searchContacts(
    contacts: ContactNumber[],
    searchText: string,
): ContactNumber[] {
    const words = normalizeName(searchText).split(/\s+/);
    // Without its leading zeros, "0151" also finds "+49 151".
    const digits = extractDigits(searchText).replace(/^0+/, "");
    return contacts.filter(({ name, phone }) => {
        const normalizedName = normalizeName(name);
        return (
            words.every((word) => normalizedName.includes(word)) ||
            (digits !== "" && extractDigits(phone).includes(digits))
        );
    });
}
