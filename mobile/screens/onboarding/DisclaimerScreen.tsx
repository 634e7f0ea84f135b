import { useCompleteOnboardingMutation } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { ListCard } from "@/components/Card/Card";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { ListRow } from "@/components/ListRow/ListRow";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { PointList } from "../settings/PointList";
import { policies } from "../settings/policies";
import { QuestionPage } from "./QuestionPage";

export function DisclaimerScreen({
    navigation,
    route,
}: ScreenProps<"Disclaimer">) {
    const { t } = useTranslation();
    const [completeOnboarding, { isLoading, error }] =
        useCompleteOnboardingMutation();
    const body = {
        dateOfBirth: route.params.dateOfBirth,
        disclaimerAccepted: true,
    };
    return (
        <QuestionPage
            step="disclaimer"
            title={t("account.disclaimerStep.title")}
            description={t("account.disclaimer.introduction")}
            footerNotice={<ErrorBanner error={error} />}
            footer={
                <Button
                    label={t("account.disclaimerStep.accept")}
                    isLoading={isLoading}
                    onPress={() => completeOnboarding({ body })}
                />
            }
        >
            <PointList points={policies.disclaimer.points} />
            <ListCard>
                <ListRow
                    icon={policies.rules.icon}
                    title={t("account.rules.title")}
                    subtitle={t("account.disclaimerStep.rulesApply")}
                    onPress={() =>
                        navigation.navigate("Policy", { name: "rules" })
                    }
                />
            </ListCard>
        </QuestionPage>
    );
}
