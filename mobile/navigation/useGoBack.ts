import { useNavigation } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import type { RootStackParams } from "./routes";

/** Goes back, or to the entry screen when a change of account stage has removed the screens below. */
export function useGoBack(): () => void {
    const navigation = useNavigation<StackNavigationProp<RootStackParams>>();
    return () => {
        const [entryName] = navigation.getState().routeNames;
        if (navigation.canGoBack()) {
            navigation.goBack();
        } else if (entryName) {
            navigation.reset({ routes: [{ name: entryName }] });
        }
    };
}
