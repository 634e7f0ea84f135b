import { screen } from "@testing-library/react-native";
import { launchApp, pressControl } from "../support/app";
import { enterAge, signIn } from "../support/onboarding";

const email = "mia@example.org";
const refusal = "Isara is for adults only";

async function signUpAged17() {
    await launchApp();
    await signIn(email);
    await enterAge(17);
    await pressControl("Yes, that's right");
}

test("a new install with a date of birth giving age 17 is refused", async () => {
    await signUpAged17();

    expect(await screen.findByText(refusal)).toBeOnTheScreen();
});

test("deleting the account and signing up again does not undo the refusal", async () => {
    await signUpAged17();
    await pressControl("Delete account");
    await pressControl("Delete my account");
    await pressControl("Delete for good");

    await signIn(email);

    expect(await screen.findByText(refusal)).toBeOnTheScreen();
});
