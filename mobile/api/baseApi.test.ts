import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { createStore } from "@/store/createStore";
import { network } from "@/tests/support/network";
import { waitFor } from "@testing-library/react-native";
import { api } from "./generated";

let store;
/** The requests that await a response, oldest first. */
let pendingRequests;

beforeEach(() => {
    pendingRequests = [];
    network.interceptor = ({ url }) =>
        new Promise((resolve) =>
            pendingRequests.push({ path: new URL(url).pathname, resolve }),
        );
    ({ store } = createStore(createFakeServices("http://api.test")));
});

afterEach(() => {
    store.dispatch(api.util.resetApiState());
    while (pendingRequests.length > 0) {
        resolveOldestRequest();
    }
});

const listPendingPaths = () => pendingRequests.map(({ path }) => path);

const waitForPendingPaths = (expectedPaths) =>
    waitFor(() => expect(listPendingPaths()).toEqual(expectedPaths));

const resolveOldestRequest = () =>
    pendingRequests.shift().resolve(Response.json({ received: [] }));

const invalidateAlerts = () =>
    store.dispatch(api.util.invalidateTags(["Alerts"]));

async function startAlarmsQuery() {
    const query = store.dispatch(api.endpoints.listOpenAlarms.initiate());
    await waitForPendingPaths(["/alarms"]);
    return { query };
}

async function loadAlarms() {
    const { query } = await startAlarmsQuery();
    resolveOldestRequest();
    await query;
}

test("an invalidation refetches while an unrelated request is pending", async () => {
    await loadAlarms();
    store.dispatch(api.endpoints.passMember.initiate({ id: "1" }));
    await waitForPendingPaths(["/passes/1"]);

    invalidateAlerts();

    await waitForPendingPaths(["/passes/1", "/alarms"]);
});

test("an invalidation during a query's first request refetches it afterwards", async () => {
    await startAlarmsQuery();

    invalidateAlerts();
    resolveOldestRequest();

    await waitForPendingPaths(["/alarms"]);
});

test("an invalidation during a refetch refetches the query again", async () => {
    await loadAlarms();
    invalidateAlerts();
    await waitForPendingPaths(["/alarms"]);

    invalidateAlerts();
    resolveOldestRequest();

    await waitForPendingPaths(["/alarms"]);
});
