import { getErrorCode } from "@/api/errors";
import { api, type CompanionTopic } from "@/api/generated";
import type { AppThunk } from "@/store/createStore";
import { type ReplyOptions, streamReply } from "./streamReply";

interface Session {
    requestReply(options: ReplyOptions): Promise<void>;
    /** A failure is ignored, because the server ends an idle session itself. */
    end(): void;
}

/** The server's session starts with the first message, so a talk in which nothing was said leaves no record. */
export function createSession(
    topic: CompanionTopic | undefined,
): AppThunk<Session> {
    return (dispatch, getState, { apiUrl, generateId }) => {
        let id = generateId();
        let isStarted = false;

        async function startAndStream(options: ReplyOptions): Promise<void> {
            if (!isStarted) {
                await dispatch(
                    api.endpoints.startCompanionSession.initiate({
                        body: { id, topic },
                    }),
                ).unwrap();
                isStarted = true;
            }
            if (!options.signal.aborted) {
                await streamReply(
                    `${apiUrl}/companion/session/${id}/reply`,
                    getState().token,
                    options,
                );
            }
        }

        return {
            async requestReply(options) {
                try {
                    await startAndStream(options);
                } catch (error) {
                    const code = getErrorCode(error);
                    if (
                        code !== "companion_session_ended" &&
                        code !== "unauthenticated"
                    ) {
                        throw error;
                    }
                    // Starting again replaces an idle session, and lets baseApi handle an expired token.
                    id = generateId();
                    isStarted = false;
                    await startAndStream(options);
                }
            },
            end() {
                if (isStarted) {
                    void dispatch(
                        api.endpoints.endCompanionSession.initiate({ id }),
                    );
                }
            },
        };
    };
}
