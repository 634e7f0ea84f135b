import {
    type Meetup,
    useCreateMeetupMutation,
    useUpdateMeetupMutation,
} from "@/api/generated";
import { useTrustedFriends } from "@/screens/friends/useTrustedFriends";
import { useServices } from "@/services/ServicesContext";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import {
    buildPlan,
    buildPrecautions,
    createPlannerSchema,
    getInitialValues,
    type PlannerValues,
} from "./plannerForm";

export interface PlannerOptions {
    connectionId: string;
    /** The meetup to change or confirm. Omit it to plan a new one. */
    meetup?: Meetup;
    initialVenueId?: string;
}

export function usePlannerForm({
    connectionId,
    meetup,
    initialVenueId,
}: PlannerOptions) {
    const { generateId } = useServices();
    const { reachableFriends, isLoaded } = useTrustedFriends();
    const [newMeetupId] = useState(generateId);
    const [defaultValues] = useState(() =>
        getInitialValues(meetup, initialVenueId, Date.now()),
    );
    const [seenVersion, setSeenVersion] = useState(meetup?.version ?? 0);
    const [createMeetup, creation] = useCreateMeetupMutation();
    const [updateMeetup, update] = useUpdateMeetupMutation();
    const form = useForm<PlannerValues>({
        defaultValues,
        resolver: zodResolver(createPlannerSchema(meetup?.startsAt)),
    });

    async function saveValues(values: PlannerValues) {
        // Filtering by a list that failed to load would deselect every notified friend.
        const friendIds = values.friendIds.filter(
            (friendId) =>
                !isLoaded || reachableFriends.some(({ id }) => id === friendId),
        );
        const body = {
            plan: buildPlan(values),
            precautions: buildPrecautions({ ...values, friendIds }),
        };
        await (meetup
            ? updateMeetup({
                  id: meetup.id,
                  meetupUpdate: { ...body, version: seenVersion },
              })
            : createMeetup({
                  newMeetup: { ...body, id: newMeetupId, connectionId },
              }));
    }

    /** Replaces the time and place with the other member's change, and keeps the private choices. */
    function loadLatestPlan() {
        const { friendIds, sharesPartnerName, hasTimer } = form.getValues();
        form.reset(
            {
                ...getInitialValues(meetup, undefined, Date.now()),
                friendIds,
                sharesPartnerName,
                hasTimer,
            },
            { keepDefaultValues: true },
        );
        setSeenVersion(meetup?.version ?? 0);
        update.reset();
    }

    const {
        data: savedMeetup,
        error,
        isLoading: isSaving,
    } = meetup ? update : creation;
    return {
        form,
        save: form.handleSubmit(saveValues),
        savedMeetup,
        error,
        isSaving,
        isOutdated:
            meetup !== undefined &&
            meetup.version !== seenVersion &&
            !isSaving &&
            !savedMeetup,
        loadLatestPlan,
    };
}
