import { useColors } from "@/theme";
import { useState } from "react";
import type { RefreshControlProps } from "react-native";

/** Returns the props of a RefreshControl that spins only for a pull, not for background refetches. */
export function useRefreshControl(
    refresh: (() => unknown) | undefined,
): RefreshControlProps {
    const [isRefreshing, setIsRefreshing] = useState(false);
    const { primary, surface } = useColors();

    async function handleRefresh() {
        setIsRefreshing(true);
        try {
            await refresh?.();
        } finally {
            setIsRefreshing(false);
        }
    }

    return {
        refreshing: isRefreshing,
        onRefresh: handleRefresh,
        tintColor: primary,
        colors: [primary],
        progressBackgroundColor: surface,
    };
}
