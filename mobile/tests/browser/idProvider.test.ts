import { listAccessibilityViolations } from "./support/accessibility";
import {
    openPage,
    pressControl,
    server,
    setUpBrowser,
    waitForText,
} from "./support/browser";

setUpBrowser();

test("the stand-in provider's accessible pages verify a member", async () => {
    const user = await server.createUser({ state: "trial" });
    await user.post("/verify/start");
    const page = await openPage(`${server.url}/dev/id-check`);
    const steps = [
        ["Open the check", "link", "your document"],
        ["Scan document", "button", "selfie video"],
        ["Record and pass", "button", "Result sent"],
    ];

    for (const [label, role, nextHeading] of steps) {
        expect(await listAccessibilityViolations(page)).toEqual([]);
        await pressControl(page, label, role);
        await waitForText(page, nextHeading);
    }

    expect((await user.get("/me")).idStatus).toBe("verified");
});
