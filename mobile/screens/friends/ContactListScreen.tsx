import { Avatar } from "@/components/Avatar/Avatar";
import { Button } from "@/components/Button/Button";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { Skeleton } from "@/components/Skeleton/Skeleton";
import { StateView } from "@/components/StateView/StateView";
import { Text } from "@/components/Text/Text";
import { TextField } from "@/components/TextField/TextField";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import type { ContactNumber } from "@/services/contacts/ContactService";
import { useServices } from "@/services/ServicesContext";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { searchContacts } from "./searchContacts";
import { useContacts } from "./useContacts";

export function ContactListScreen() {
    const { t } = useTranslation();
    const { links } = useServices();
    const { state, requestAccess } = useContacts();
    const actions = {
        denied: { label: t("common.continue"), onPress: requestAccess },
        blocked: {
            label: t("common.openSettings"),
            onPress: () => links.openSettings(),
        },
        failed: { label: t("common.retry"), onPress: requestAccess },
    };
    return (
        <Page
            header={<Header title={t("alarm.contacts.title")} hasBackButton />}
            isScrollable={state.status !== "loaded"}
        >
            {state.status === "loading" && (
                <Skeleton heights={[52, 56, 56, 56]} />
            )}
            {state.status === "loaded" && (
                <ContactSearch numbers={state.numbers} />
            )}
            {state.status !== "loading" && state.status !== "loaded" && (
                <StateView
                    icon="contacts"
                    title={t(`alarm.contacts.${state.status}.title`)}
                    message={t(`alarm.contacts.${state.status}.message`)}
                >
                    <Button {...actions[state.status]} />
                    <TypeNumberButton />
                </StateView>
            )}
        </Page>
    );
}

function ContactSearch({ numbers }: { numbers: ContactNumber[] }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasLargeText = useHasLargeText();
    const [searchText, setSearchText] = useState("");
    return (
        <>
            <View style={styles.padded}>
                <TextField
                    label={t("alarm.contacts.search")}
                    value={searchText}
                    onChangeText={setSearchText}
                    autoCorrect={false}
                    clearButtonMode="while-editing"
                    returnKeyType="search"
                />
            </View>
            <FlashList
                data={searchContacts(numbers, searchText)}
                keyExtractor={({ id }) => id}
                contentContainerStyle={styles.padded}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item: { name, phone } }) => (
                    <ListRow
                        leading={!hasLargeText && <Avatar name={name} />}
                        title={name || phone}
                        subtitle={name && phone}
                        onPress={() =>
                            navigation.navigate("AddFriend", { name, phone })
                        }
                    />
                )}
                ListHeaderComponent={
                    <Text variant="caption" color="textMuted">
                        {t("alarm.contacts.privacy")}
                    </Text>
                }
                ListHeaderComponentStyle={styles.privacyNote}
                ListEmptyComponent={
                    <StateView
                        icon="person-search"
                        title={t("alarm.contacts.emptyTitle")}
                        message={t("alarm.contacts.emptyMessage")}
                    >
                        <TypeNumberButton />
                    </StateView>
                }
            />
        </>
    );
}

function TypeNumberButton() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Button
            variant="secondary"
            label={t("alarm.friends.typeNumber")}
            onPress={() => navigation.navigate("AddFriend")}
        />
    );
}

const styles = StyleSheet.create({
    padded: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
    privacyNote: { marginBottom: spacing.sm },
});
