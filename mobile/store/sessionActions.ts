import { createAction } from "@reduxjs/toolkit";

/** The server refused the token. Stored data stays, so the same member can sign in again and resume her queues. */
export const sessionExpired = createAction("session/expired");

/** The server reported that the session's account no longer exists. */
export const accountDeleted = createAction("session/accountDeleted");

/** Sign-out, deletion, or sign-in as another member. Every slice that holds a member's data resets on it. */
export const accountDataCleared = createAction("session/accountDataCleared");
