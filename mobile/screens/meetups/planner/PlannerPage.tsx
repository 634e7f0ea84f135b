import { Avatar } from "@/components/Avatar/Avatar";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { DiscardGuard } from "@/components/DiscardGuard/DiscardGuard";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { useToast } from "@/components/Toast/ToastProvider";
import { formatDayAndTime } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { useServices } from "@/services/ServicesContext";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { MeetupSummary } from "../MeetupSummary";
import { TimerErrorBanner } from "../timer/TimerErrorBanner";
import { FriendFields } from "./FriendFields";
import { PlanFields } from "./PlanFields";
import { TimerFields } from "./TimerFields";
import { type PlannerOptions, usePlannerForm } from "./usePlannerForm";

interface PlannerPageProps extends PlannerOptions {
    partner: { name: string; photoUrl?: string };
}

export function PlannerPage({ partner, ...options }: PlannerPageProps) {
    const { t, locale } = useTranslation();
    const { haptics } = useServices();
    const showToast = useToast();
    const navigation =
        useNavigation<ScreenProps<"MeetupPlanner">["navigation"]>();
    const {
        form,
        save,
        savedMeetup,
        error,
        isSaving,
        isOutdated,
        loadLatestPlan,
    } = usePlannerForm(options);
    const hasTimer = useWatch({ control: form.control, name: "hasTimer" });
    const { meetup, connectionId } = options;
    const { name } = partner;
    const armedDeadline =
        meetup?.timer?.state === "armed" ? meetup.timer.deadline : undefined;
    const mode = meetup
        ? meetup.needsConfirmation
            ? "confirm"
            : "change"
        : "create";
    const [fieldError] = Object.values(form.formState.errors);

    const leavePlanner = useEffectEvent((meetupId: string) => {
        haptics.playFeedback("success");
        showToast(t("meetups.planner.saved"));
        if (!meetup && options.initialVenueId) {
            navigation.replace("MeetupDetail", { meetupId });
        } else {
            navigation.goBack();
        }
    });
    // An effect, so that DiscardGuard is already disabled.
    useEffect(() => {
        if (savedMeetup) {
            leavePlanner(savedMeetup.id);
        }
    }, [savedMeetup]);

    function renderProblem() {
        if (meetup?.state === "cancelled") {
            return (
                <Banner
                    tone="warning"
                    icon="event-busy"
                    message={t("meetups.planner.cancelled")}
                />
            );
        }
        if (meetup && isOutdated) {
            const message = t("meetups.planner.outdated", {
                time: formatDayAndTime(meetup.startsAt, locale),
                place: meetup.place.name,
            });
            return (
                <Banner
                    tone="warning"
                    message={message}
                    action={{
                        label: t("meetups.planner.loadLatest"),
                        onPress: loadLatestPlan,
                    }}
                />
            );
        }
        if (fieldError) {
            return (
                <Banner tone="danger" message={t("meetups.planner.invalid")} />
            );
        }
        return hasTimer ? (
            <TimerErrorBanner error={error} deadline={armedDeadline} />
        ) : (
            <ErrorBanner error={error} />
        );
    }

    return (
        <Page
            header={
                <Header
                    hasBackButton
                    title={t(`meetups.planner.${mode}Title`)}
                />
            }
            footerNotice={renderProblem()}
            footer={
                <Button
                    label={t(`meetups.planner.${mode}Action`)}
                    isLoading={isSaving}
                    isDisabled={isOutdated}
                    onPress={save}
                />
            }
        >
            <FormProvider {...form}>
                <ListRow
                    leading={
                        <Avatar
                            name={name}
                            photoUrl={partner.photoUrl}
                            size={48}
                        />
                    }
                    title={t("meetups.planner.with", { name })}
                    subtitle={t("meetups.planner.sharedNote")}
                />
                {meetup && !meetup.canChange ? (
                    <MeetupSummary meetup={meetup} />
                ) : (
                    <PlanFields />
                )}
                <FriendFields
                    connectionId={connectionId}
                    meetupId={meetup?.id}
                    partnerName={name}
                />
                {meetup?.timer?.state !== "fired" && (
                    <TimerFields isArmed={armedDeadline !== undefined} />
                )}
            </FormProvider>
            <DiscardGuard isEnabled={form.formState.isDirty && !savedMeetup} />
        </Page>
    );
}
