import type { ChatSummary } from "@/api/generated";
import { Avatar } from "@/components/Avatar/Avatar";
import { Section } from "@/components/Section/Section";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { useTranslation } from "@/localization/useTranslation";
import { createThemedStyles, radii, spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { hasSameChat } from "./hasSameChat";

/** In points at the default text size. */
const maxNameWidth = 92;

interface NewConnectionsProps {
    chats: ChatSummary[];
    onEndReached: () => void;
}

/** The connections in which nobody has written yet. */
export function NewConnections({ chats, onEndReached }: NewConnectionsProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Section title={t("chat.list.newConnections")}>
            <FlatList
                horizontal
                data={chats}
                renderItem={({ item }) => <NewConnection chat={item} />}
                onEndReached={onEndReached}
                showsHorizontalScrollIndicator={false}
                style={styles.list}
                contentContainerStyle={styles.content}
            />
        </Section>
    );
}

const NewConnection = memo(function NewConnection({
    chat: { id, partner },
}: {
    chat: ChatSummary;
}) {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const { fontScale } = useWindowDimensions();
    return (
        <Touchable
            label={t("chat.list.newConnectionLabel", {
                name: partner.displayName,
            })}
            onPress={() => navigation.navigate("Chat", { connectionId: id })}
            style={[styles.connection, { maxWidth: maxNameWidth * fontScale }]}
        >
            <View style={styles.ring}>
                <Avatar
                    name={partner.displayName}
                    photoUrl={partner.photoUrl}
                    size={66}
                />
            </View>
            <Text variant="label" numberOfLines={1}>
                {partner.displayName}
            </Text>
        </Touchable>
    );
}, hasSameChat);

const useStyles = createThemedStyles((colors) => ({
    list: { marginHorizontal: -spacing.page },
    content: { gap: spacing.md, paddingHorizontal: spacing.page },
    connection: { alignItems: "center", gap: 6 },
    ring: {
        padding: 3,
        borderWidth: 2,
        borderRadius: radii.pill,
        borderColor: colors.primary,
    },
}));
