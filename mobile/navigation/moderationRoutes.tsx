import { AuditLogScreen } from "@/screens/moderation/AuditLogScreen";
import { BannedScreen } from "@/screens/moderation/BannedScreen";
import { BansScreen } from "@/screens/moderation/BansScreen";
import { BlockedMembersScreen } from "@/screens/moderation/BlockedMembersScreen";
import { ModerationScreen } from "@/screens/moderation/ModerationScreen";
import { OwnReportsScreen } from "@/screens/moderation/OwnReportsScreen";
import { PastConnectionsScreen } from "@/screens/moderation/PastConnectionsScreen";
import { ReportDetailScreen } from "@/screens/moderation/ReportDetailScreen";
import type { AccountStage } from "@/store/accountSlice";
import { Stack } from "./Stack";

export type ModerationRoutes = {
    Banned: undefined;
    BlockedMembers: undefined;
    PastConnections: undefined;
    OwnReports: undefined;
    Moderation: undefined;
    ReportDetail: { reportId: string };
    Bans: undefined;
    AuditLog: undefined;
};

export function renderModerationScreens(stage: AccountStage) {
    if (stage === "banned") {
        return <Stack.Screen name="Banned" component={BannedScreen} />;
    }
    return (
        stage === "active" && (
            <>
                <Stack.Screen
                    name="BlockedMembers"
                    component={BlockedMembersScreen}
                />
                <Stack.Screen
                    name="PastConnections"
                    component={PastConnectionsScreen}
                />
                <Stack.Screen name="OwnReports" component={OwnReportsScreen} />
                <Stack.Screen name="Moderation" component={ModerationScreen} />
                <Stack.Screen
                    name="ReportDetail"
                    component={ReportDetailScreen}
                />
                <Stack.Screen name="Bans" component={BansScreen} />
                <Stack.Screen name="AuditLog" component={AuditLogScreen} />
            </>
        )
    );
}
