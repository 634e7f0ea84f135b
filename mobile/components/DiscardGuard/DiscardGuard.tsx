import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { useTranslation } from "@/localization/useTranslation";
import {
    type NavigationAction,
    StackActions,
    useNavigation,
    usePreventRemove,
    useRoute,
} from "@react-navigation/native";
import { useState } from "react";

/** Asks before a back button or gesture leaves a screen with unsaved input. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const route = useRoute();
    const [pendingAction, setPendingAction] = useState<NavigationAction>();
    usePreventRemove(isEnabled, ({ data }) => {
        setPendingAction(data.action);
        // A screen above can remove this one too, and the sheet shows only above its own screen.
        if (!navigation.isFocused()) {
            navigation.dispatch(StackActions.popTo(route.name, route.params));
        }
    });
    return (
        pendingAction && (
            <ConfirmSheet
                isDestructive
                title={t("common.discard.title")}
                message={t("common.discard.message")}
                confirmLabel={t("common.discard.confirm")}
                cancelLabel={t("common.discard.keep")}
                onConfirm={() => {
                    setPendingAction(undefined);
                    navigation.dispatch(pendingAction);
                }}
                onClose={() => setPendingAction(undefined)}
            />
        )
    );
}
