import { Call112Button } from "@/components/Call112Button/Call112Button";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { StateView } from "@/components/StateView/StateView";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useTranslation } from "@/localization/useTranslation";
import { selectDeviceAlarm } from "@/store/alarmSlice";
import { useAppSelector } from "@/store/hooks";
import { useIsFocused } from "@react-navigation/native";
import { CountdownPage } from "./CountdownPage";
import { SentAlarmPage } from "./SentAlarmPage";
import { UnsentAlarmPage } from "./UnsentAlarmPage";
import { useOpenAlarms } from "./useOpenAlarms";

export function AlarmStatusScreen() {
    const { t } = useTranslation();
    const deviceAlarm = useAppSelector(selectDeviceAlarm);
    const { ownAlarm, isUnsent } = useOpenAlarms();
    useKeepAwake(useIsFocused() && ownAlarm !== undefined);

    if (deviceAlarm?.phase === "countdown") {
        return <CountdownPage alarm={deviceAlarm} />;
    }
    if (deviceAlarm && isUnsent) {
        return <UnsentAlarmPage alarm={deviceAlarm} />;
    }
    if (ownAlarm) {
        return <SentAlarmPage key={ownAlarm.id} {...ownAlarm} />;
    }
    return (
        <Page
            palette="dark"
            header={<Header hasBackButton />}
            footer={<Call112Button />}
        >
            <StateView
                icon="notifications-off"
                title={t("alarm.none.title")}
                message={t("alarm.none.message")}
            />
        </Page>
    );
}
