import { useServices } from "@/services/ServicesContext";
import { triggerAlarm } from "@/store/alarmThunks";
import { useAppDispatch } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";

export function useTriggerAlarm(): (options: { isTest: boolean }) => void {
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const { haptics } = useServices();
    return ({ isTest }) => {
        dispatch(triggerAlarm(isTest));
        haptics.playFeedback("warning");
        navigation.navigate("AlarmStatus", undefined, { pop: true });
    };
}
