import { Call112Button } from "@/components/Call112Button/Call112Button";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { PointList } from "./PointList";
import { policies } from "./policies";

export function PolicyScreen({ route }: ScreenProps<"Policy">) {
    const { t } = useTranslation();
    const { name } = route.params;
    return (
        <Page
            header={<Header hasBackButton title={t(`account.${name}.title`)} />}
            footer={name === "disclaimer" && <Call112Button />}
        >
            <Text color="textMuted">{t(`account.${name}.introduction`)}</Text>
            <PointList points={policies[name].points} />
        </Page>
    );
}
