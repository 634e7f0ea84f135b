import { screen } from "@testing-library/react-native";
import { format } from "date-fns/format";
import { subMonths } from "date-fns/subMonths";
import { pressControl, server, typeText } from "./app";

export async function readSignInCode(email) {
    const messages = await server.listMessagesTo(email);
    return /\d{6}/.exec(messages.at(-1).text)[0];
}

/** Goes from the welcome screen to the code screen. */
export async function requestSignInCode(email) {
    await pressControl("Continue with email");
    await typeText("Email address", email);
    await pressControl("Send code");
    await screen.findByText("Enter your code");
}

export async function signIn(email) {
    await requestSignInCode(email);
    await typeText("Six-digit code", await readSignInCode(email));
}

/** Picks a date of birth and opens the confirmation of the age. */
export async function enterAge(age) {
    await pressControl(/^Date of birth,/);
    await typeText(
        "YYYY-MM-DD",
        format(subMonths(Date.now(), age * 12 + 6), "yyyy-MM-dd"),
    );
    await pressControl("Done");
    await pressControl("Continue");
    await screen.findByText(`You're ${age}. Is that right?`);
}
