import { Page } from "@/components/Page/Page";
import { Text } from "@/components/Text/Text";

export function WelcomeScreen() {
    return (
        <Page palette="brand">
            <Text variant="display">isara</Text>
        </Page>
    );
}
