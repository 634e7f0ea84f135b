import { useState } from "react";

/** Gives an action that spans several requests or services the state of a mutation. `runAction` never rejects. */
export function useAsyncAction<Args extends unknown[]>(
    action: (...args: Args) => Promise<unknown>,
) {
    const [state, setState] = useState<{ isLoading: boolean; error?: unknown }>(
        { isLoading: false },
    );

    async function runAction(...args: Args): Promise<void> {
        setState({ isLoading: true });
        try {
            await action(...args);
            setState({ isLoading: false });
        } catch (error) {
            setState({ isLoading: false, error });
        }
    }

    const reset = () => setState({ isLoading: false });
    return [runAction, { ...state, reset }] as const;
}
