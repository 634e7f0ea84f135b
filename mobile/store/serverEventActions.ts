import type { Event } from "@/api/generated";
import { createAction } from "@reduxjs/toolkit";

/** An event is only a hint: the socket may miss one, so a screen that must be current also polls. */
export const serverEventReceived = createAction<Event>("serverEvent/received");

/** The socket has connected or reconnected. Events from before this action may have been missed. */
export const eventSocketOpened = createAction("serverEvent/socketOpened");
