import { getErrorCode } from "@/api/errors";
import { useRequestFriendConnectionMutation } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Header } from "@/components/Header/Header";
import { NotificationPrompt } from "@/components/NotificationPrompt/NotificationPrompt";
import { Page } from "@/components/Page/Page";
import { StateView } from "@/components/StateView/StateView";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { useGoBack } from "@/navigation/useGoBack";
import { SignInBanner } from "@/screens/alarm/SignInBanner";
import { selectIsSignedIn } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";

/** Opened by the link of an introduction SMS. Opening it uses nothing up; only the button does. */
export function ConnectFriendScreen({ route }: ScreenProps<"ConnectFriend">) {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const [requestConnection, { data, isLoading, error }] =
        useRequestFriendConnectionMutation();
    const header = <Header hasBackButton />;
    const doneButton = <Button label={t("common.done")} onPress={goBack} />;

    if (getErrorCode(error) === "friend_link_expired") {
        return (
            <Page header={header} footer={doneButton}>
                <StateView
                    icon="link-off"
                    title={t("alarm.connect.expiredTitle")}
                    message={t("errors.friend_link_expired")}
                />
            </Page>
        );
    }
    if (data) {
        return (
            <Page header={header} footer={doneButton}>
                <StateView
                    icon="how-to-reg"
                    title={t("alarm.connect.requestedTitle")}
                    message={t("alarm.connect.requestedMessage", {
                        name: data.ownerName,
                    })}
                />
                <NotificationPrompt
                    message={t("alarm.connect.notifications")}
                />
            </Page>
        );
    }
    return (
        <Page
            header={header}
            footer={
                isSignedIn ? (
                    <>
                        <ErrorBanner error={error} />
                        <Button
                            label={t("alarm.connect.submit")}
                            isLoading={isLoading}
                            onPress={() =>
                                requestConnection({
                                    body: { token: route.params.token },
                                })
                            }
                        />
                    </>
                ) : (
                    <SignInBanner message={t("alarm.connect.signedOut")} />
                )
            }
        >
            <StateView
                icon="people"
                title={t("alarm.connect.title")}
                message={t("alarm.connect.message")}
            />
        </Page>
    );
}
