import { SheetHost } from "@/components/Sheet/SheetHost";
import { useServices } from "@/services/ServicesContext";
import { BackgroundTasks } from "@/tasks/BackgroundTasks";
import { useColors, usePaletteName } from "@/theme";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useState } from "react";
import { RootNavigator } from "./RootNavigator";

export function AppNavigation() {
    const { display } = useServices();
    const { background, surface, primary, text, divider } = useColors();
    const isDark = usePaletteName() === "dark";
    const [isReady, setIsReady] = useState(false);

    function handleReady() {
        setIsReady(true);
        display.hideSplashScreen();
    }

    const colors = {
        ...DefaultTheme.colors,
        background,
        card: surface,
        primary,
        text,
        border: divider,
    };
    return (
        <NavigationContainer
            theme={{ ...DefaultTheme, dark: isDark, colors }}
            onReady={handleReady}
        >
            <SheetHost>
                <RootNavigator />
                {isReady && <BackgroundTasks />}
            </SheetHost>
        </NavigationContainer>
    );
}
