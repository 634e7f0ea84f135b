import { screen, waitFor } from "@testing-library/react-native";
import {
    launchApp,
    pressControl,
    relaunchApp,
    server,
    typeText,
} from "../support/app";
import { network } from "../support/network";
import {
    enterAge,
    readSignInCode,
    requestSignInCode,
    signIn,
} from "../support/onboarding";

const email = "lena@example.org";
const dateOfBirthTitle = "When were you born?";

test("an adult signs up and reaches profile setup", async () => {
    const user = await server.createUser({ state: "new" });
    await launchApp();
    await signIn(user.email);
    await enterAge(60);
    await pressControl("Yes, that's right");

    await pressControl("I understand and agree");

    await waitFor(() =>
        expect(screen.queryByText("Before you start")).not.toBeOnTheScreen(),
    );
    expect(await user.get("/me")).toMatchObject({
        accountState: "active",
        age: 60,
    });
});

test("a mistyped email is refused beside the field", async () => {
    await launchApp();
    await pressControl("Continue with email");
    await typeText("Email address", "lena@example");

    await pressControl("Send code");

    expect(
        await screen.findByText(/doesn't look like an email address/),
    ).toBeOnTheScreen();
});

test("a code pasted with spaces replaces the digits already typed", async () => {
    await launchApp();
    await requestSignInCode(email);
    const code = await readSignInCode(email);
    await typeText("Six-digit code", "12");

    await typeText(
        "Six-digit code",
        `12${code.slice(0, 3)} ${code.slice(3)}\n`,
    );

    expect(await screen.findByText(dateOfBirthTitle)).toBeOnTheScreen();
});

test("an incorrect code shows the refusal and empties the field", async () => {
    await launchApp();
    await requestSignInCode(email);

    await typeText(
        "Six-digit code",
        (await readSignInCode(email)) === "000000" ? "111111" : "000000",
    );

    expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Six-digit code")).toHaveDisplayValue("");
});

test("a request that hangs shows a spinner, then times out and offers a retry", async () => {
    await launchApp();
    await requestSignInCode(email);
    network.interceptor = (request) =>
        new Promise((_resolve, reject) =>
            request.signal.addEventListener("abort", () =>
                reject(request.signal.reason),
            ),
        );
    await typeText("Six-digit code", await readSignInCode(email));
    expect(screen.getByRole("button", { name: "Continue" })).toBeBusy();
    await screen.findByText(/This is taking too long/);
    network.interceptor = undefined;

    await pressControl("Try again");

    expect(await screen.findByText(dateOfBirthTitle)).toBeOnTheScreen();
});

test("a retry succeeds when the connection dropped after the code was consumed", async () => {
    await launchApp();
    await requestSignInCode(email);
    network.interceptor = (request, send) =>
        request.url.endsWith("/me")
            ? Promise.reject(new TypeError("Network request failed"))
            : send();
    await typeText("Six-digit code", await readSignInCode(email));
    await screen.findByText(/can't be reached/);
    network.interceptor = undefined;

    await pressControl("Try again");

    expect(await screen.findByText(dateOfBirthTitle)).toBeOnTheScreen();
});

test("a new code can be requested after the delay", async () => {
    await launchApp();
    await requestSignInCode(email);
    const readTime = Date.now;
    const nowSpy = jest
        .spyOn(Date, "now")
        .mockImplementation(() => readTime() + 30_000);

    await pressControl("Send a new code").finally(() => nowSpy.mockRestore());

    await screen.findByText(/We sent a new code/);
    expect(await server.listMessagesTo(email)).toHaveLength(2);
});

test("a relaunch resumes at the code", async () => {
    await launchApp();
    await requestSignInCode(email);

    await relaunchApp();

    await typeText("Six-digit code", await readSignInCode(email));
    expect(await screen.findByText(dateOfBirthTitle)).toBeOnTheScreen();
});

test("a relaunch resumes at the disclaimer", async () => {
    await launchApp({ user: await server.createUser({ state: "new" }) });
    await enterAge(30);
    await pressControl("Yes, that's right");
    await screen.findByText("Before you start");

    await relaunchApp();

    expect(await screen.findByText("Before you start")).toBeOnTheScreen();
});
