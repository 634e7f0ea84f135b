import type { AccountStage } from "@/store/accountSlice";

export type AlarmRoutes = {
    Emergency: undefined;
    AlarmStatus: undefined;
    AlarmDetail: { alarmId: string };
    Alert: { alertId: string };
    TrustedFriends: undefined;
};

export function renderAlarmScreens(stage: AccountStage) {
    return null;
}
