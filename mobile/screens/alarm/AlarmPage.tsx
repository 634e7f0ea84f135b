import { Call112Button } from "@/components/Call112Button/Call112Button";
import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import type { ReactNode } from "react";

interface AlarmPageProps {
    header: ReactNode;
    /** Says that Isara does not contact emergency services. */
    disclaimer: string;
    /** Replaces Call 112 in the footer. */
    actions?: ReactNode;
    children: ReactNode;
}

/** The dark page with 112 in its footer. At large text sizes the disclaimer scrolls, since it would fill a third of the screen. */
export function AlarmPage({
    header,
    disclaimer,
    actions = <Call112Button />,
    children,
}: AlarmPageProps) {
    const hasLargeText = useHasLargeText();
    const disclaimerText = (
        <Text variant="caption" color="textMuted" isCentered>
            {disclaimer}
        </Text>
    );
    return (
        <Page
            palette="dark"
            header={header}
            footer={
                <>
                    {!hasLargeText && disclaimerText}
                    {actions}
                </>
            }
        >
            {children}
            {hasLargeText && disclaimerText}
        </Page>
    );
}
