import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import {
    locationPermissionChecked,
    selectLocationPermission,
} from "@/store/alarmSlice";
import { selectIsForeground } from "@/store/deviceSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

/** Asks for the permission only on a tap, so that no system dialog covers an alarm. Renders nothing once granted. */
export function LocationPermissionBanner() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { location, links } = useServices();
    const permission = useAppSelector(selectLocationPermission);
    const isForeground = useAppSelector(selectIsForeground);
    const isFocused = useIsFocused();

    useEffect(() => {
        if (isFocused && isForeground) {
            void location
                .getPermission()
                .then((result) => dispatch(locationPermissionChecked(result)));
        }
    }, [dispatch, location, isFocused, isForeground]);

    if (permission === null || permission === "granted") {
        return null;
    }
    const action =
        permission === "blocked"
            ? {
                  label: t("common.openSettings"),
                  onPress: () => links.openSettings(),
              }
            : {
                  label: t("alarm.location.allow"),
                  onPress: async () =>
                      dispatch(
                          locationPermissionChecked(
                              await location.requestPermission(),
                          ),
                      ),
              };
    return (
        <Banner
            tone="warning"
            icon="location-off"
            message={t("alarm.location.denied")}
            action={action}
        />
    );
}
