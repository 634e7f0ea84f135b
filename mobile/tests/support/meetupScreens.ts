import { act, screen } from "@testing-library/react-native";
import { pressControl } from "./app";
import { launchIntoChat } from "./chatScreen";

/** Launches the app as Lena, and opens the check-in from the card in her chat. */
export async function launchIntoCheckIn(lena, cameraPermission = "granted") {
    const app = await launchIntoChat(lena);
    app.services.scanner.permission = cameraPermission;
    await pressControl("Check in");
    return app;
}

export async function showCodeToCamera({ services }, payload) {
    await screen.findByTestId("camera");
    act(() => services.scanner.payloads.emit(payload));
}

export const openMeetupDetail = () => pressControl(/^Meetup planned, /);
