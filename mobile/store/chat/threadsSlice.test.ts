import { api } from "@/api/generated";
import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { network } from "@/tests/support/network";
import { createStore } from "../createStore";
import { selectThread } from "./threadsSlice";

test.each([
    [{ id: "chat" }, true],
    [{ id: "chat", before: 1 }, false],
])(
    "the response to %j starts a thread: %s",
    async (request, expectedResult) => {
        network.interceptor = async () =>
            Response.json({
                id: "chat",
                partner: { id: "jonas", displayName: "Jonas" },
                connectedAt: "2027-01-10T12:00:00Z",
                messages: [],
            });
        const { store } = createStore(createFakeServices("http://api.test"));

        await store.dispatch(api.endpoints.getChat.initiate(request)).unwrap();
        store.dispatch(api.util.resetApiState());

        expect(selectThread(store.getState(), "chat") !== undefined).toBe(
            expectedResult,
        );
    },
);
