import {
    annaPhone,
    createUserWithFriends,
    postAlarm,
    waitForAlertLink,
    waitForIntroductionLink,
} from "../support/alarm";
import { listAccessibilityViolations } from "./support/accessibility";
import {
    openPage,
    pressControl,
    server,
    setUpBrowser,
    waitForText,
} from "./support/browser";

setUpBrowser();

test("a friend acknowledges an alert without JavaScript", async () => {
    const lena = await createUserWithFriends(server);
    const { id } = await postAlarm(lena);
    const page = await openPage(await waitForAlertLink(server, annaPhone), {
        javaScriptEnabled: false,
    });

    await pressControl(page, "I've seen this");

    await waitForText(page, "You confirmed at");
    expect((await lena.get(`/alarms/${id}`)).recipients[0].status).toBe(
        "acknowledged",
    );
});

test.each(["light", "dark"])(
    "the friend's pages pass axe in %s mode",
    async (colorScheme) => {
        const lena = await createUserWithFriends(server);
        await postAlarm(lena, { isTest: true });
        const urls = [
            await waitForAlertLink(server, annaPhone),
            await waitForIntroductionLink(server, annaPhone),
            `${server.url}/a/unknown`,
        ];

        for (const url of urls) {
            expect(
                await listAccessibilityViolations(
                    await openPage(url, { colorScheme }),
                ),
            ).toEqual([]);
        }
    },
);
