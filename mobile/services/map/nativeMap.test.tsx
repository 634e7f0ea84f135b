import { ThemeScope } from "@/theme";
import { fireEvent, render, screen } from "@testing-library/react-native";
import MapView, { Marker } from "react-native-maps";
import type { MapViewProps } from "./MapService";
import { nativeMap } from "./nativeMap";

const mockAnimateToRegion = jest.fn();

jest.mock("react-native-maps", () => {
    const { Component } = jest.requireActual<typeof import("react")>("react");
    return {
        __esModule: true,
        PROVIDER_GOOGLE: "google",
        Marker: () => null,
        default: class MockMapView extends Component<React.PropsWithChildren> {
            animateToRegion = mockAnimateToRegion;
            render = () => this.props.children;
        },
    };
});

const location = { lat: 48.1, lng: 11.5 };

function buildMap(props: Partial<MapViewProps> = {}) {
    return (
        <ThemeScope palette="light">
            <nativeMap.MapView
                center={location}
                spanKm={2}
                markers={[{ id: "bar", name: "Bar", location }]}
                {...props}
            />
        </ThemeScope>
    );
}

test("the map is Google's, and asks for no location without a position", () => {
    render(buildMap());

    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
        provider: "google",
        showsUserLocation: false,
        initialRegion: {
            latitude: 48.1,
            longitude: 11.5,
            latitudeDelta: expect.closeTo(0.018, 3),
        },
    });
});

test("a tap on a marker reports its ID", () => {
    const onSelectMarker = jest.fn();
    render(buildMap({ onSelectMarker }));

    fireEvent.press(screen.UNSAFE_getByType(Marker));

    expect(onSelectMarker).toHaveBeenCalledWith("bar");
});

test("the map moves only when the centre's value changes", () => {
    render(buildMap());
    mockAnimateToRegion.mockClear();

    screen.rerender(buildMap({ center: { ...location } }));
    screen.rerender(buildMap({ center: { lat: 48.2, lng: 11.5 } }));

    expect(mockAnimateToRegion.mock.calls).toEqual([
        [expect.objectContaining({ latitude: 48.2 })],
    ]);
});
