import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { ServicesContext } from "@/services/ServicesContext";
import { createStore } from "@/store/createStore";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { HoldButton } from "./HoldButton";

async function renderButton() {
    const services = createFakeServices("");
    const { store, persistor, rehydration } = createStore(services);
    await rehydration;
    await persistor.flush();
    persistor.pause();
    jest.useFakeTimers();
    const onComplete = jest.fn();
    render(
        <ServicesContext value={services}>
            <Provider store={store}>
                <HoldButton onComplete={onComplete} />
            </Provider>
        </ServicesContext>,
    );
    return onComplete;
}

function holdButton(durationMs) {
    fireEvent(screen.getByRole("button"), "pressIn");
    act(() => jest.advanceTimersByTime(durationMs));
    fireEvent(screen.getByRole("button"), "pressOut");
}

afterEach(() => jest.useRealTimers());

test("a hold of 2 seconds completes once", async () => {
    const onComplete = await renderButton();

    holdButton(2000);

    expect(onComplete).toHaveBeenCalledTimes(1);
});

test("shorter holds do not add up", async () => {
    const onComplete = await renderButton();

    holdButton(1999);
    holdButton(1999);
    act(() => jest.advanceTimersByTime(5000));

    expect(onComplete).not.toHaveBeenCalled();
});
