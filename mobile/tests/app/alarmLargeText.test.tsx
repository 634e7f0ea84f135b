import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { postAlarm } from "../support/alarm";
import {
    launchOnSafetyTab,
    queuedTitle,
    sendAlarm,
} from "../support/alarmScreen";
import { launchApp, openTab, pressControl, server } from "../support/app";

beforeEach(() =>
    Dimensions.set({
        window: { width: 320, height: 568, scale: 2, fontScale: 2 },
    }),
);

function findScrollView(element) {
    return element.type === "RCTScrollView"
        ? element
        : findScrollView(element.parent);
}

/** At large text sizes, a page's content and its footer are separate scroll views. */
function expect112ApartFrom(contentElement) {
    const callButton = screen.getByRole("button", { name: "Call 112" });
    expect(findScrollView(callButton) === findScrollView(contentElement)).toBe(
        false,
    );
}

test("112 does not scroll away on the Safety tab", async () => {
    await launchOnSafetyTab();

    expect112ApartFrom(screen.getByRole("button", { name: "Send alarm" }));
});

test("112 does not scroll away while an alarm is queued", async () => {
    const { setOnline } = await launchOnSafetyTab();
    setOnline(false);

    await sendAlarm();

    expect112ApartFrom(await screen.findByText(queuedTitle));
});

test.each([
    ["the Safety tab", () => openTab("Safety")],
    ["the Emergency screen", () => pressControl("Alarm open")],
])(
    "the hold button precedes an open alarm's banner on %s",
    async (_name, openScreen) => {
        const user = await server.createUser();
        await postAlarm(user);
        await launchApp({ user });

        await openScreen();

        await screen.findByText("Your alarm is still open.");
        const [firstButton] = screen.getAllByRole("button", {
            name: /^(Show|Send alarm)$/,
        });
        expect(firstButton).toHaveAccessibleName("Send alarm");
    },
);
