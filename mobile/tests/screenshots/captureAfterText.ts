import { waitForText } from "../browser/support/browser";
import { captureScreen } from "./capture";

export async function captureAfterText(page, text, stateName) {
    await waitForText(page, text);
    await captureScreen(page, stateName);
}
