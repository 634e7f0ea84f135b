import { screen, waitFor } from "@testing-library/react-native";
import {
    launchApp,
    openTab,
    pressControl,
    relaunchApp,
    server,
} from "../support/app";
import { network } from "../support/network";

async function openSafetyRow(name, prepareServices?) {
    const app = await launchApp({
        user: await server.createUser(),
        prepareServices,
    });
    await openTab("Safety");
    await pressControl(name);
    return app;
}

test("a helpline's short number is dialled as written, offline", async () => {
    network.isOnline = false;
    const { services } = await openSafetyRow(/^Helplines/);

    await pressControl(/Call Hilfetelefon Gewalt gegen Frauen/);

    expect(services.links.openedUrls).toEqual(["tel:116016"]);
});

test("the operator's helplines replace the bundled ones and stay available offline", async () => {
    const [helpline] = await server.get("/helplines");
    network.interceptor = (request, send) =>
        request.url.endsWith("/helplines")
            ? Response.json([{ ...helpline, name: "Corrected name" }])
            : send();
    await openSafetyRow(/^Helplines/);
    await screen.findByText("Corrected name");
    network.isOnline = false;

    await relaunchApp();
    await openTab("Safety");
    await pressControl(/^Helplines/);

    expect(await screen.findByText("Corrected name")).toBeOnTheScreen();
});

test("booking a taxi opens the link with the current position", async () => {
    const { services } = await openSafetyRow(/^Taxi home/);

    await pressControl("Book a taxi");

    await waitFor(() =>
        expect(services.links.openedUrls).toEqual([
            `${server.url}/dev/taxi?lat=48.13740&lng=11.57550`,
        ]),
    );
});

test("booking a taxi without location permission offers the settings", async () => {
    const { services } = await openSafetyRow(
        /^Taxi home/,
        ({ location }) => (location.permission = "blocked"),
    );
    await pressControl("Book a taxi");

    await pressControl("Open settings");

    expect(services.links.settingsOpenCount).toBe(1);
});

test("a timeline entry of a talk opens its detail", async () => {
    const user = await server.createUser();
    const session = await user.post("/companion/session", {
        topic: "redFlags",
    });
    await user.post(`/companion/session/${session.id}/end`);
    await launchApp({ user });
    await openTab("Safety");
    await pressControl(/^Timeline/);

    await pressControl(/Talk with Mona/);

    expect(await screen.findByText(/never what was said/)).toBeOnTheScreen();
});
