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

test.each([
    { colorScheme: "light", isTest: true },
    { colorScheme: "dark", isTest: true },
    { colorScheme: "light", isTest: false },
    { colorScheme: "dark", isTest: false },
])(
    "the friend's pages pass axe in $colorScheme mode with isTest $isTest",
    async ({ colorScheme, isTest }) => {
        const lena = await createUserWithFriends(server);
        await postAlarm(lena, { isTest });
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

test("the alert page offers 112 without a scroll on a small phone", async () => {
    await postAlarm(await createUserWithFriends(server));
    const viewport = { width: 320, height: 568 };
    const page = await openPage(await waitForAlertLink(server, annaPhone), {
        viewport,
    });

    const { y, height } = await page
        .getByRole("link", { name: "Call 112" })
        .first()
        .boundingBox();

    expect(y + height).toBeLessThan(viewport.height);
});
