import { createStackNavigator } from "@react-navigation/stack";
import type { RootStackParams } from "./routes";

export const Stack = createStackNavigator<RootStackParams>();
