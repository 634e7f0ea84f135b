import { useServices } from "@/services/ServicesContext";
import {
    CommonActions,
    NavigationContainerRefContext,
} from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { getNotificationRoute } from "./notificationRoutes";

/** Opens the screen of a tapped notification, if that screen exists in the current account stage. */
export function useNotificationRouting(): void {
    const { push } = useServices();
    const navigation = useContext(NavigationContainerRefContext);
    useEffect(
        () =>
            push.subscribeToTaps((tap) => {
                const route = getNotificationRoute(tap);
                if (
                    route &&
                    navigation?.getRootState()?.routeNames.includes(route.name)
                ) {
                    navigation.dispatch(
                        CommonActions.navigate(route.name, route.params),
                    );
                }
            }),
        [push, navigation],
    );
}
