import type {
    ContactNumber,
    ContactService,
} from "@/services/contacts/ContactService";
import type { PermissionResult } from "@/services/types";

export class FakeContacts implements ContactService {
    permission: PermissionResult = "granted";
    numbers: ContactNumber[] = [
        { id: "1", name: "Mama", phone: "0170 1234563" },
        { id: "2", name: "Anna Berger", phone: "0151 23456781" },
        { id: "3", name: "Deniz Yılmaz", phone: "+49 (0)151 23456782" },
        { id: "4", name: "Ayşe Müller", phone: "0049 160 1234564" },
        { id: "5", name: "Kim Hofer", phone: "+43 664 1234565" },
        { id: "6", name: "Praxis Dr. Weiß", phone: "089 1234566" },
    ];

    getPermission = async () => this.permission;
    requestPermission = async () => this.permission;
    listNumbers = async () => this.numbers;
}
