import {
    Contact,
    ContactField,
    getPermissionsAsync,
    requestPermissionsAsync,
} from "expo-contacts";
import { toPermissionResult } from "../toPermissionResult";
import type { ContactService } from "./ContactService";

export const nativeContacts: ContactService = {
    getPermission: async () => toPermissionResult(await getPermissionsAsync()),
    requestPermission: async () =>
        toPermissionResult(await requestPermissionsAsync()),
    async listNumbers() {
        const contacts = await Contact.getAllDetails([
            ContactField.FULL_NAME,
            ContactField.PHONES,
        ]);
        return contacts.flatMap(({ id, fullName, phones }) =>
            (phones ?? []).flatMap(({ number }, index) =>
                number
                    ? {
                          id: `${id}:${index}`,
                          name: fullName ?? "",
                          phone: number,
                      }
                    : [],
            ),
        );
    },
};
