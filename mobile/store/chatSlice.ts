import { combineReducers } from "@reduxjs/toolkit";
import { draftsReducer } from "./chat/draftsSlice";
import { listReducer } from "./chat/listSlice";
import { outboxReducer } from "./chat/outboxSlice";
import { threadsReducer } from "./chat/threadsSlice";

/** Each part has its own storage key, so a keystroke rewrites only the drafts and a damaged cache spares the outbox. */
export const chatReducer = combineReducers({
    list: listReducer,
    threads: threadsReducer,
    outbox: outboxReducer,
    drafts: draftsReducer,
});
