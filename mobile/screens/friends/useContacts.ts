import type {
    ContactNumber,
    ContactService,
} from "@/services/contacts/ContactService";
import { useServices } from "@/services/ServicesContext";
import { selectIsForeground } from "@/store/deviceSelectors";
import { useAppSelector } from "@/store/hooks";
import { useEffect, useState } from "react";

type ContactsState =
    | { status: "loading" }
    | { status: "denied" | "blocked" | "failed" }
    | { status: "loaded"; numbers: ContactNumber[] };

async function loadContacts(
    contacts: ContactService,
    shouldAsk: boolean,
): Promise<ContactsState> {
    try {
        const permission = await (shouldAsk
            ? contacts.requestPermission()
            : contacts.getPermission());
        if (permission !== "granted") {
            return { status: permission };
        }
        const numbers = [...(await contacts.listNumbers())];
        const collator = new Intl.Collator();
        return {
            status: "loaded",
            numbers: numbers.sort((a, b) => collator.compare(a.name, b.name)),
        };
    } catch {
        return { status: "failed" };
    }
}

/** Reads the address book into memory only, and again on return from the settings app. */
export function useContacts(): {
    state: ContactsState;
    requestAccess: () => void;
} {
    const { contacts } = useServices();
    const isForeground = useAppSelector(selectIsForeground);
    const [state, setState] = useState<ContactsState>({ status: "loading" });

    useEffect(() => {
        if (isForeground) {
            void loadContacts(contacts, false).then(setState);
        }
    }, [contacts, isForeground]);

    return {
        state,
        requestAccess: () => void loadContacts(contacts, true).then(setState),
    };
}
