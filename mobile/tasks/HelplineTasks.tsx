import { useListHelplinesQuery } from "@/api/generated";

/** Keeps the stored helplines current, signed in or not. */
export function HelplineTasks() {
    useListHelplinesQuery();
    return null;
}
