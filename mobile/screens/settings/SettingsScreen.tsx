import { ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { Section } from "@/components/Section/Section";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { selectAccountStage, selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { selectSavedProfile } from "@/store/profileSlice";
import { AccountCard } from "./AccountCard";
import { ContactRow } from "./ContactRow";
import { ExportRow } from "./ExportRow";
import { LanguageRow } from "./LanguageRow";
import { policies, policyNames } from "./policies";
import { SignOutRow } from "./SignOutRow";

const memberRoutes = [
    { name: "BlockedMembers", icon: "block" },
    { name: "PastConnections", icon: "history" },
    { name: "OwnReports", icon: "outlined-flag" },
    { name: "Moderation", icon: "gavel" },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
    const { t } = useTranslation();
    const me = useAppSelector(selectMe);
    const isActive = useAppSelector(selectAccountStage) === "active";
    const visibility = useAppSelector(selectSavedProfile)?.visibility;
    if (!me) {
        return null;
    }
    return (
        <Page
            header={
                <Header hasBackButton title={t("account.settings.title")} />
            }
        >
            <AccountCard
                me={me}
                onEdit={
                    isActive
                        ? () => navigation.navigate("ProfileEdit")
                        : undefined
                }
            />
            <ListCard>
                {isActive && (
                    <ListRow
                        icon="badge"
                        title={t("account.verification.title")}
                        subtitle={t(
                            `account.verification.status.${me.idStatus}`,
                        )}
                        onPress={() => navigation.navigate("Verification")}
                    />
                )}
                {isActive && (
                    <ListRow
                        icon="visibility"
                        title={t("account.settings.visibility")}
                        subtitle={
                            visibility &&
                            t(`profile.visibility.${visibility}.title`)
                        }
                        onPress={() => navigation.navigate("Visibility")}
                    />
                )}
                {isActive && (
                    <ListRow
                        icon="tune"
                        title={t("account.settings.preferences")}
                        onPress={() => navigation.navigate("DiscoverFilters")}
                    />
                )}
                <LanguageRow />
            </ListCard>
            {isActive && (
                <Section title={t("account.settings.membersSection")}>
                    <ListCard>
                        {memberRoutes
                            .filter(
                                ({ name }) =>
                                    name !== "Moderation" ||
                                    me.role === "moderator",
                            )
                            .map(({ name, icon }) => (
                                <ListRow
                                    key={name}
                                    icon={icon}
                                    title={t(`account.settings.routes.${name}`)}
                                    onPress={() => navigation.navigate(name)}
                                />
                            ))}
                    </ListCard>
                </Section>
            )}
            <Section title={t("account.settings.aboutSection")}>
                <ListCard>
                    {policyNames.map((name) => (
                        <ListRow
                            key={name}
                            icon={policies[name].icon}
                            title={t(`account.${name}.title`)}
                            onPress={() =>
                                navigation.navigate("Policy", { name })
                            }
                        />
                    ))}
                    <ContactRow operatorEmail={me.operatorEmail} />
                </ListCard>
            </Section>
            <Section title={t("account.settings.accountSection")}>
                <ListCard>
                    <ExportRow />
                    <SignOutRow scope="device" />
                    <SignOutRow scope="everywhere" />
                    <ListRow
                        isDanger
                        icon="delete-outline"
                        title={t("account.deletion.title")}
                        onPress={() => navigation.navigate("DeleteAccount")}
                    />
                </ListCard>
            </Section>
        </Page>
    );
}
