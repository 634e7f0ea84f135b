import { screen } from "@testing-library/react-native";
import { launchApp, openTab, pressControl, server } from "../support/app";
import { createModerator } from "../support/moderation";
import { launchIntoSettingsRow } from "../support/moderationScreens";

test("one tap on Report puts an open report in the moderator's queue", async () => {
    await server.createUser({ displayName: "Jonas" });
    await launchApp({ user: await server.createUser({ displayName: "Lena" }) });
    await openTab("Discover");

    await pressControl("Report");

    await screen.findByText("Report sent");
    screen.unmount();
    await launchIntoSettingsRow(await createModerator(server), "Moderation");
    await screen.findByRole("tab", { name: "Reports, 1 waiting" });
    await pressControl("Jonas, Something else");
    await screen.findByText(/^Open · /);
});
