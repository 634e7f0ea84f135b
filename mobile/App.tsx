import { CrashScreen } from "@/components/CrashScreen/CrashScreen";
import { ToastProvider } from "@/components/Toast/ToastProvider";
import { AppNavigation } from "@/navigation/AppNavigation";
import type { Services } from "@/services/Services";
import { ServicesContext } from "@/services/ServicesContext";
import { StoreProvider } from "@/store/StoreProvider";
import { AlarmQueueTasks } from "@/tasks/AlarmQueueTasks";
import { SystemThemeScope } from "@/theme/ThemeScope";
import { useAppFonts } from "@/theme/useAppFonts";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

export function App({ services }: { services: Services }) {
    const areFontsReady = useAppFonts();
    return (
        <ServicesContext value={services}>
            <GestureHandlerRootView>
                <SafeAreaProvider>
                    <KeyboardProvider>
                        <SystemThemeScope>
                            <StoreProvider>
                                <ToastProvider>
                                    {areFontsReady && <AlarmQueueTasks />}
                                    <ErrorBoundary
                                        FallbackComponent={CrashScreen}
                                        onError={() =>
                                            services.display.hideSplashScreen()
                                        }
                                    >
                                        {areFontsReady && <AppNavigation />}
                                    </ErrorBoundary>
                                </ToastProvider>
                            </StoreProvider>
                        </SystemThemeScope>
                    </KeyboardProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </ServicesContext>
    );
}
