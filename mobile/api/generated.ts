import { baseApi as api } from "./baseApi";
export const addTagTypes = [
    "Me",
    "Alarms",
    "Alerts",
    "Timeline",
    "AlarmLocation",
    "Meetups",
    "Chats",
    "ChatList",
    "Discover",
    "Profile",
    "Friends",
    "QueueCounts",
    "ReviewQueue",
    "ReportQueue",
    "Evidence",
    "Bans",
    "AuditLog",
    "Member",
    "Reports",
    "Blocks",
    "Venues",
] as const;
const injectedRtkApi = api
    .enhanceEndpoints({
        addTagTypes,
    })
    .injectEndpoints({
        endpoints: (build) => ({
            getMe: build.query<GetMeApiResponse, GetMeApiArg>({
                query: () => ({ url: `/me` }),
                providesTags: ["Me"],
            }),
            deleteAccount: build.mutation<
                DeleteAccountApiResponse,
                DeleteAccountApiArg
            >({
                query: () => ({ url: `/me`, method: "DELETE" }),
                invalidatesTags: [],
            }),
            exportAccount: build.query<
                ExportAccountApiResponse,
                ExportAccountApiArg
            >({
                query: () => ({ url: `/me/export` }),
                providesTags: [],
            }),
            completeOnboarding: build.mutation<
                CompleteOnboardingApiResponse,
                CompleteOnboardingApiArg
            >({
                query: (queryArg) => ({
                    url: `/me/onboarding`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Me"],
            }),
            setLocale: build.mutation<SetLocaleApiResponse, SetLocaleApiArg>({
                query: (queryArg) => ({
                    url: `/me/locale`,
                    method: "PUT",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Me"],
            }),
            startVerification: build.mutation<
                StartVerificationApiResponse,
                StartVerificationApiArg
            >({
                query: () => ({ url: `/verify/start`, method: "POST" }),
                invalidatesTags: ["Me"],
            }),
            receiveVerificationCallback: build.mutation<
                ReceiveVerificationCallbackApiResponse,
                ReceiveVerificationCallbackApiArg
            >({
                query: (queryArg) => ({
                    url: `/verify/callback`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: [],
            }),
            listOpenAlarms: build.query<
                ListOpenAlarmsApiResponse,
                ListOpenAlarmsApiArg
            >({
                query: () => ({ url: `/alarms` }),
                providesTags: ["Alarms", "Alerts"],
            }),
            createAlarm: build.mutation<
                CreateAlarmApiResponse,
                CreateAlarmApiArg
            >({
                query: (queryArg) => ({
                    url: `/alarms`,
                    method: "POST",
                    body: queryArg.alarmInput,
                }),
                invalidatesTags: ["Alarms", "Timeline"],
            }),
            getAlarm: build.query<GetAlarmApiResponse, GetAlarmApiArg>({
                query: (queryArg) => ({
                    url: `/alarms/${encodeURIComponent(String(queryArg.id))}`,
                }),
                providesTags: ["Alarms"],
            }),
            updateAlarmLocation: build.mutation<
                UpdateAlarmLocationApiResponse,
                UpdateAlarmLocationApiArg
            >({
                query: (queryArg) => ({
                    url: `/alarms/${encodeURIComponent(String(queryArg.id))}/location`,
                    method: "PUT",
                    body: queryArg.alarmLocationUpdate,
                }),
                invalidatesTags: ["AlarmLocation"],
            }),
            endAlarm: build.mutation<EndAlarmApiResponse, EndAlarmApiArg>({
                query: (queryArg) => ({
                    url: `/alarms/${encodeURIComponent(String(queryArg.id))}/end`,
                    method: "POST",
                }),
                invalidatesTags: ["Alarms", "Timeline", "Meetups"],
            }),
            withdrawAlarm: build.mutation<
                WithdrawAlarmApiResponse,
                WithdrawAlarmApiArg
            >({
                query: (queryArg) => ({
                    url: `/alarms/${encodeURIComponent(String(queryArg.id))}/withdrawal`,
                    method: "POST",
                }),
                invalidatesTags: ["Alarms", "Timeline"],
            }),
            getAlert: build.query<GetAlertApiResponse, GetAlertApiArg>({
                query: (queryArg) => ({
                    url: `/alerts/${encodeURIComponent(String(queryArg.id))}`,
                }),
                providesTags: ["Alerts"],
            }),
            acknowledgeAlert: build.mutation<
                AcknowledgeAlertApiResponse,
                AcknowledgeAlertApiArg
            >({
                query: (queryArg) => ({
                    url: `/alerts/${encodeURIComponent(String(queryArg.id))}/acknowledgement`,
                    method: "POST",
                }),
                invalidatesTags: ["Alerts"],
            }),
            requestSignInCode: build.mutation<
                RequestSignInCodeApiResponse,
                RequestSignInCodeApiArg
            >({
                query: (queryArg) => ({
                    url: `/auth/request`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: [],
            }),
            verifySignInCode: build.mutation<
                VerifySignInCodeApiResponse,
                VerifySignInCodeApiArg
            >({
                query: (queryArg) => ({
                    url: `/auth/verify`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: [],
            }),
            revokeSession: build.mutation<
                RevokeSessionApiResponse,
                RevokeSessionApiArg
            >({
                query: () => ({ url: `/auth/session`, method: "DELETE" }),
                invalidatesTags: [],
            }),
            revokeAllSessions: build.mutation<
                RevokeAllSessionsApiResponse,
                RevokeAllSessionsApiArg
            >({
                query: () => ({ url: `/auth/sessions`, method: "DELETE" }),
                invalidatesTags: [],
            }),
            listChats: build.query<ListChatsApiResponse, ListChatsApiArg>({
                query: (queryArg) => ({
                    url: `/chats`,
                    params: {
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["Chats", "ChatList"],
            }),
            getChat: build.query<GetChatApiResponse, GetChatApiArg>({
                query: (queryArg) => ({
                    url: `/chats/${encodeURIComponent(String(queryArg.id))}`,
                    params: {
                        since: queryArg.since,
                        before: queryArg.before,
                    },
                }),
                providesTags: ["Chats"],
            }),
            sendChatMessage: build.mutation<
                SendChatMessageApiResponse,
                SendChatMessageApiArg
            >({
                query: (queryArg) => ({
                    url: `/chats/${encodeURIComponent(String(queryArg.id))}/messages`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["ChatList"],
            }),
            markChatRead: build.mutation<
                MarkChatReadApiResponse,
                MarkChatReadApiArg
            >({
                query: (queryArg) => ({
                    url: `/chats/${encodeURIComponent(String(queryArg.id))}/read-marker`,
                    method: "PUT",
                    body: queryArg.body,
                }),
                invalidatesTags: ["ChatList"],
            }),
            scanVenueCode: build.mutation<
                ScanVenueCodeApiResponse,
                ScanVenueCodeApiArg
            >({
                query: (queryArg) => ({
                    url: `/check-ins`,
                    method: "POST",
                    body: queryArg.checkInScan,
                }),
                invalidatesTags: ["Meetups", "Timeline"],
            }),
            getReadiness: build.query<
                GetReadinessApiResponse,
                GetReadinessApiArg
            >({
                query: () => ({ url: `/healthz` }),
                providesTags: [],
            }),
            getLiveness: build.query<GetLivenessApiResponse, GetLivenessApiArg>(
                {
                    query: () => ({ url: `/livez` }),
                    providesTags: [],
                },
            ),
            startCompanionSession: build.mutation<
                StartCompanionSessionApiResponse,
                StartCompanionSessionApiArg
            >({
                query: (queryArg) => ({
                    url: `/companion/session`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: [],
            }),
            streamCompanionReply: build.mutation<
                StreamCompanionReplyApiResponse,
                StreamCompanionReplyApiArg
            >({
                query: (queryArg) => ({
                    url: `/companion/session/${encodeURIComponent(String(queryArg.id))}/reply`,
                    method: "POST",
                    body: queryArg.companionReplyRequest,
                }),
                invalidatesTags: [],
            }),
            endCompanionSession: build.mutation<
                EndCompanionSessionApiResponse,
                EndCompanionSessionApiArg
            >({
                query: (queryArg) => ({
                    url: `/companion/session/${encodeURIComponent(String(queryArg.id))}/end`,
                    method: "POST",
                }),
                invalidatesTags: ["Timeline"],
            }),
            listDiscoverCards: build.query<
                ListDiscoverCardsApiResponse,
                ListDiscoverCardsApiArg
            >({
                query: (queryArg) => ({
                    url: `/discover`,
                    params: {
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["Discover"],
            }),
            getDiscoverSettings: build.query<
                GetDiscoverSettingsApiResponse,
                GetDiscoverSettingsApiArg
            >({
                query: () => ({ url: `/discover/settings` }),
                providesTags: ["Discover", "Profile"],
            }),
            setDiscoverLocation: build.mutation<
                SetDiscoverLocationApiResponse,
                SetDiscoverLocationApiArg
            >({
                query: (queryArg) => ({
                    url: `/discover/location`,
                    method: "PUT",
                    body: queryArg.coordinates,
                }),
                invalidatesTags: ["Discover"],
            }),
            setDiscoverCity: build.mutation<
                SetDiscoverCityApiResponse,
                SetDiscoverCityApiArg
            >({
                query: (queryArg) => ({
                    url: `/discover/city`,
                    method: "PUT",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Discover"],
            }),
            setDiscoverDistance: build.mutation<
                SetDiscoverDistanceApiResponse,
                SetDiscoverDistanceApiArg
            >({
                query: (queryArg) => ({
                    url: `/discover/distance`,
                    method: "PUT",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Discover"],
            }),
            setDiscoverPreferences: build.mutation<
                SetDiscoverPreferencesApiResponse,
                SetDiscoverPreferencesApiArg
            >({
                query: (queryArg) => ({
                    url: `/discover/preferences`,
                    method: "PUT",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Discover"],
            }),
            deleteDiscoverPreferences: build.mutation<
                DeleteDiscoverPreferencesApiResponse,
                DeleteDiscoverPreferencesApiArg
            >({
                query: () => ({
                    url: `/discover/preferences`,
                    method: "DELETE",
                }),
                invalidatesTags: ["Discover"],
            }),
            likeMember: build.mutation<LikeMemberApiResponse, LikeMemberApiArg>(
                {
                    query: (queryArg) => ({
                        url: `/likes/${encodeURIComponent(String(queryArg.id))}`,
                        method: "PUT",
                    }),
                    invalidatesTags: ["Chats"],
                },
            ),
            passMember: build.mutation<PassMemberApiResponse, PassMemberApiArg>(
                {
                    query: (queryArg) => ({
                        url: `/passes/${encodeURIComponent(String(queryArg.id))}`,
                        method: "PUT",
                    }),
                    invalidatesTags: [],
                },
            ),
            undoPass: build.mutation<UndoPassApiResponse, UndoPassApiArg>({
                query: (queryArg) => ({
                    url: `/passes/${encodeURIComponent(String(queryArg.id))}`,
                    method: "DELETE",
                }),
                invalidatesTags: ["Discover"],
            }),
            listTrustedFriends: build.query<
                ListTrustedFriendsApiResponse,
                ListTrustedFriendsApiArg
            >({
                query: () => ({ url: `/trusted-friends` }),
                providesTags: ["Friends"],
            }),
            createTrustedFriend: build.mutation<
                CreateTrustedFriendApiResponse,
                CreateTrustedFriendApiArg
            >({
                query: (queryArg) => ({
                    url: `/trusted-friends`,
                    method: "POST",
                    body: queryArg.trustedFriendInput,
                }),
                invalidatesTags: ["Friends"],
            }),
            deleteTrustedFriend: build.mutation<
                DeleteTrustedFriendApiResponse,
                DeleteTrustedFriendApiArg
            >({
                query: (queryArg) => ({
                    url: `/trusted-friends/${encodeURIComponent(String(queryArg.id))}`,
                    method: "DELETE",
                }),
                invalidatesTags: ["Friends"],
            }),
            resendFriendIntroduction: build.mutation<
                ResendFriendIntroductionApiResponse,
                ResendFriendIntroductionApiArg
            >({
                query: (queryArg) => ({
                    url: `/trusted-friends/${encodeURIComponent(String(queryArg.id))}/introduction`,
                    method: "POST",
                }),
                invalidatesTags: ["Friends"],
            }),
            decideFriendConnection: build.mutation<
                DecideFriendConnectionApiResponse,
                DecideFriendConnectionApiArg
            >({
                query: (queryArg) => ({
                    url: `/trusted-friends/${encodeURIComponent(String(queryArg.id))}/connection`,
                    method: "PUT",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Friends"],
            }),
            requestFriendConnection: build.mutation<
                RequestFriendConnectionApiResponse,
                RequestFriendConnectionApiArg
            >({
                query: (queryArg) => ({
                    url: `/friend-connections`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Friends"],
            }),
            listOpenMeetups: build.query<
                ListOpenMeetupsApiResponse,
                ListOpenMeetupsApiArg
            >({
                query: () => ({ url: `/meetups` }),
                providesTags: ["Meetups"],
            }),
            createMeetup: build.mutation<
                CreateMeetupApiResponse,
                CreateMeetupApiArg
            >({
                query: (queryArg) => ({
                    url: `/meetups`,
                    method: "POST",
                    body: queryArg.newMeetup,
                }),
                invalidatesTags: ["Meetups", "Timeline"],
            }),
            getMeetup: build.query<GetMeetupApiResponse, GetMeetupApiArg>({
                query: (queryArg) => ({
                    url: `/meetups/${encodeURIComponent(String(queryArg.id))}`,
                }),
                providesTags: ["Meetups"],
            }),
            updateMeetup: build.mutation<
                UpdateMeetupApiResponse,
                UpdateMeetupApiArg
            >({
                query: (queryArg) => ({
                    url: `/meetups/${encodeURIComponent(String(queryArg.id))}`,
                    method: "PUT",
                    body: queryArg.meetupUpdate,
                }),
                invalidatesTags: ["Meetups", "Timeline"],
            }),
            previewMeetupCancellation: build.query<
                PreviewMeetupCancellationApiResponse,
                PreviewMeetupCancellationApiArg
            >({
                query: (queryArg) => ({
                    url: `/meetups/${encodeURIComponent(String(queryArg.id))}/cancellation`,
                }),
                providesTags: ["Meetups", "Me"],
            }),
            cancelMeetup: build.mutation<
                CancelMeetupApiResponse,
                CancelMeetupApiArg
            >({
                query: (queryArg) => ({
                    url: `/meetups/${encodeURIComponent(String(queryArg.id))}/cancellation`,
                    method: "POST",
                }),
                invalidatesTags: ["Meetups", "Timeline"],
            }),
            setMeetupOutcome: build.mutation<
                SetMeetupOutcomeApiResponse,
                SetMeetupOutcomeApiArg
            >({
                query: (queryArg) => ({
                    url: `/meetups/${encodeURIComponent(String(queryArg.id))}/outcome`,
                    method: "PUT",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Meetups", "Timeline"],
            }),
            armSafetyTimer: build.mutation<
                ArmSafetyTimerApiResponse,
                ArmSafetyTimerApiArg
            >({
                query: (queryArg) => ({
                    url: `/meetups/${encodeURIComponent(String(queryArg.id))}/timer`,
                    method: "PUT",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Meetups"],
            }),
            disarmSafetyTimer: build.mutation<
                DisarmSafetyTimerApiResponse,
                DisarmSafetyTimerApiArg
            >({
                query: (queryArg) => ({
                    url: `/meetups/${encodeURIComponent(String(queryArg.id))}/timer`,
                    method: "DELETE",
                }),
                invalidatesTags: ["Meetups"],
            }),
            previewMeetupMessage: build.query<
                PreviewMeetupMessageApiResponse,
                PreviewMeetupMessageApiArg
            >({
                query: (queryArg) => ({
                    url: `/meetup-message`,
                    params: {
                        connectionId: queryArg.connectionId,
                        meetupId: queryArg.meetupId,
                        startsAt: queryArg.startsAt,
                        venueId: queryArg.venueId,
                        placeText: queryArg.placeText,
                        sharesPartnerName: queryArg.sharesPartnerName,
                    },
                }),
                providesTags: ["Me"],
            }),
            getSharedMeetup: build.query<
                GetSharedMeetupApiResponse,
                GetSharedMeetupApiArg
            >({
                query: (queryArg) => ({
                    url: `/shared-meetups/${encodeURIComponent(String(queryArg.id))}`,
                }),
                providesTags: [],
            }),
            acknowledgeSharedMeetup: build.mutation<
                AcknowledgeSharedMeetupApiResponse,
                AcknowledgeSharedMeetupApiArg
            >({
                query: (queryArg) => ({
                    url: `/shared-meetups/${encodeURIComponent(String(queryArg.id))}/receipt`,
                    method: "POST",
                }),
                invalidatesTags: [],
            }),
            getQueueCounts: build.query<
                GetQueueCountsApiResponse,
                GetQueueCountsApiArg
            >({
                query: () => ({ url: `/moderation/counts` }),
                providesTags: ["QueueCounts"],
            }),
            listPendingPhotos: build.query<
                ListPendingPhotosApiResponse,
                ListPendingPhotosApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/photos`,
                    params: {
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["ReviewQueue"],
            }),
            approvePhoto: build.mutation<
                ApprovePhotoApiResponse,
                ApprovePhotoApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/photos/${encodeURIComponent(String(queryArg.id))}/approve`,
                    method: "POST",
                }),
                invalidatesTags: ["QueueCounts"],
            }),
            rejectPhoto: build.mutation<
                RejectPhotoApiResponse,
                RejectPhotoApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/photos/${encodeURIComponent(String(queryArg.id))}/reject`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["QueueCounts"],
            }),
            listPendingRevisions: build.query<
                ListPendingRevisionsApiResponse,
                ListPendingRevisionsApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/revisions`,
                    params: {
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["ReviewQueue"],
            }),
            approveRevision: build.mutation<
                ApproveRevisionApiResponse,
                ApproveRevisionApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/revisions/${encodeURIComponent(String(queryArg.id))}/approve`,
                    method: "POST",
                }),
                invalidatesTags: ["QueueCounts"],
            }),
            rejectRevision: build.mutation<
                RejectRevisionApiResponse,
                RejectRevisionApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/revisions/${encodeURIComponent(String(queryArg.id))}/reject`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["QueueCounts"],
            }),
            listOpenReports: build.query<
                ListOpenReportsApiResponse,
                ListOpenReportsApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/reports`,
                    params: {
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["ReportQueue"],
            }),
            getReportDetail: build.query<
                GetReportDetailApiResponse,
                GetReportDetailApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/reports/${encodeURIComponent(String(queryArg.id))}`,
                }),
                providesTags: ["ReportQueue"],
            }),
            listEvidenceMessages: build.query<
                ListEvidenceMessagesApiResponse,
                ListEvidenceMessagesApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/reports/${encodeURIComponent(String(queryArg.id))}/messages`,
                    params: {
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["Evidence"],
            }),
            dismissReport: build.mutation<
                DismissReportApiResponse,
                DismissReportApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/reports/${encodeURIComponent(String(queryArg.id))}/dismiss`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["QueueCounts", "ReportQueue"],
            }),
            banReportedMember: build.mutation<
                BanReportedMemberApiResponse,
                BanReportedMemberApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/reports/${encodeURIComponent(String(queryArg.id))}/ban`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: [
                    "QueueCounts",
                    "ReviewQueue",
                    "ReportQueue",
                    "Bans",
                ],
            }),
            banMember: build.mutation<BanMemberApiResponse, BanMemberApiArg>({
                query: (queryArg) => ({
                    url: `/moderation/members/${encodeURIComponent(String(queryArg.id))}/ban`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: [
                    "QueueCounts",
                    "ReviewQueue",
                    "ReportQueue",
                    "Bans",
                ],
            }),
            unbanMember: build.mutation<
                UnbanMemberApiResponse,
                UnbanMemberApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/members/${encodeURIComponent(String(queryArg.id))}/unban`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: [
                    "QueueCounts",
                    "ReviewQueue",
                    "ReportQueue",
                    "Bans",
                ],
            }),
            listBans: build.query<ListBansApiResponse, ListBansApiArg>({
                query: (queryArg) => ({
                    url: `/moderation/bans`,
                    params: {
                        cursor: queryArg.cursor,
                        email: queryArg.email,
                    },
                }),
                providesTags: ["Bans"],
            }),
            listAuditEntries: build.query<
                ListAuditEntriesApiResponse,
                ListAuditEntriesApiArg
            >({
                query: (queryArg) => ({
                    url: `/moderation/audit-log`,
                    params: {
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["AuditLog"],
            }),
            uploadPhoto: build.mutation<
                UploadPhotoApiResponse,
                UploadPhotoApiArg
            >({
                query: (queryArg) => ({
                    url: `/photos`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Profile"],
            }),
            deletePhoto: build.mutation<
                DeletePhotoApiResponse,
                DeletePhotoApiArg
            >({
                query: (queryArg) => ({
                    url: `/photos/${encodeURIComponent(String(queryArg.id))}`,
                    method: "DELETE",
                }),
                invalidatesTags: ["Profile"],
            }),
            reorderPhotos: build.mutation<
                ReorderPhotosApiResponse,
                ReorderPhotosApiArg
            >({
                query: (queryArg) => ({
                    url: `/me/profile/photo-order`,
                    method: "PUT",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Profile"],
            }),
            getPhotoFile: build.query<
                GetPhotoFileApiResponse,
                GetPhotoFileApiArg
            >({
                query: (queryArg) => ({
                    url: `/photo-files/${encodeURIComponent(String(queryArg.token))}`,
                }),
                providesTags: [],
            }),
            getOwnProfile: build.query<
                GetOwnProfileApiResponse,
                GetOwnProfileApiArg
            >({
                query: () => ({ url: `/me/profile` }),
                providesTags: ["Profile"],
            }),
            saveOwnProfile: build.mutation<
                SaveOwnProfileApiResponse,
                SaveOwnProfileApiArg
            >({
                query: (queryArg) => ({
                    url: `/me/profile`,
                    method: "PUT",
                    body: queryArg.profileInput,
                }),
                invalidatesTags: ["Profile", "Me"],
            }),
            saveProfileVisibility: build.mutation<
                SaveProfileVisibilityApiResponse,
                SaveProfileVisibilityApiArg
            >({
                query: (queryArg) => ({
                    url: `/me/profile/visibility`,
                    method: "PUT",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Profile"],
            }),
            getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
                query: (queryArg) => ({
                    url: `/members/${encodeURIComponent(String(queryArg.id))}`,
                }),
                providesTags: ["Member"],
            }),
            registerPushToken: build.mutation<
                RegisterPushTokenApiResponse,
                RegisterPushTokenApiArg
            >({
                query: (queryArg) => ({
                    url: `/me/push-token`,
                    method: "PUT",
                    body: queryArg.pushDevice,
                }),
                invalidatesTags: [],
            }),
            deletePushToken: build.mutation<
                DeletePushTokenApiResponse,
                DeletePushTokenApiArg
            >({
                query: () => ({ url: `/me/push-token`, method: "DELETE" }),
                invalidatesTags: [],
            }),
            openEventSocket: build.query<
                OpenEventSocketApiResponse,
                OpenEventSocketApiArg
            >({
                query: () => ({ url: `/events` }),
                providesTags: [],
            }),
            createReport: build.mutation<
                CreateReportApiResponse,
                CreateReportApiArg
            >({
                query: (queryArg) => ({
                    url: `/reports`,
                    method: "POST",
                    body: queryArg.body,
                }),
                invalidatesTags: ["Reports", "Discover", "Chats", "Meetups"],
            }),
            listOwnReports: build.query<
                ListOwnReportsApiResponse,
                ListOwnReportsApiArg
            >({
                query: (queryArg) => ({
                    url: `/reports`,
                    params: {
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["Reports"],
            }),
            updateReport: build.mutation<
                UpdateReportApiResponse,
                UpdateReportApiArg
            >({
                query: (queryArg) => ({
                    url: `/reports/${encodeURIComponent(String(queryArg.id))}`,
                    method: "PUT",
                    body: queryArg.reportDetailsInput,
                }),
                invalidatesTags: ["Reports"],
            }),
            markReportOutcomesRead: build.mutation<
                MarkReportOutcomesReadApiResponse,
                MarkReportOutcomesReadApiArg
            >({
                query: () => ({
                    url: `/unread-report-outcomes`,
                    method: "DELETE",
                }),
                invalidatesTags: ["Reports"],
            }),
            listBlockedMembers: build.query<
                ListBlockedMembersApiResponse,
                ListBlockedMembersApiArg
            >({
                query: (queryArg) => ({
                    url: `/blocks`,
                    params: {
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["Blocks"],
            }),
            blockMember: build.mutation<
                BlockMemberApiResponse,
                BlockMemberApiArg
            >({
                query: (queryArg) => ({
                    url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
                    method: "PUT",
                }),
                invalidatesTags: ["Blocks", "Discover", "Chats", "Meetups"],
            }),
            unblockMember: build.mutation<
                UnblockMemberApiResponse,
                UnblockMemberApiArg
            >({
                query: (queryArg) => ({
                    url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
                    method: "DELETE",
                }),
                invalidatesTags: ["Blocks", "Discover"],
            }),
            listPastConnections: build.query<
                ListPastConnectionsApiResponse,
                ListPastConnectionsApiArg
            >({
                query: (queryArg) => ({
                    url: `/past-connections`,
                    params: {
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["Blocks"],
            }),
            listHelplines: build.query<
                ListHelplinesApiResponse,
                ListHelplinesApiArg
            >({
                query: () => ({ url: `/helplines` }),
                providesTags: [],
            }),
            getTaxiLink: build.query<GetTaxiLinkApiResponse, GetTaxiLinkApiArg>(
                {
                    query: () => ({ url: `/taxi` }),
                    providesTags: [],
                },
            ),
            listTimelineEntries: build.query<
                ListTimelineEntriesApiResponse,
                ListTimelineEntriesApiArg
            >({
                query: (queryArg) => ({
                    url: `/timeline`,
                    params: {
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ["Timeline"],
            }),
            listVenues: build.query<ListVenuesApiResponse, ListVenuesApiArg>({
                query: () => ({ url: `/venues` }),
                providesTags: ["Venues"],
            }),
            getVenue: build.query<GetVenueApiResponse, GetVenueApiArg>({
                query: (queryArg) => ({
                    url: `/venues/${encodeURIComponent(String(queryArg.id))}`,
                }),
                providesTags: ["Venues"],
            }),
            getVenueSafeWord: build.query<
                GetVenueSafeWordApiResponse,
                GetVenueSafeWordApiArg
            >({
                query: (queryArg) => ({
                    url: `/venues/${encodeURIComponent(String(queryArg.id))}/safe-word`,
                }),
                providesTags: ["Venues"],
            }),
        }),
        overrideExisting: false,
    });
export { injectedRtkApi as api };
export type GetMeApiResponse = /** status 200 The caller's account. */ Me;
export type GetMeApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ExportAccountApiResponse = /** status 200 The export. */ {
    [key: string]: any;
};
export type ExportAccountApiArg = void;
export type CompleteOnboardingApiResponse =
    /** status 200 The caller's account. */ Me;
export type CompleteOnboardingApiArg = {
    body: {
        dateOfBirth: string;
        disclaimerAccepted: boolean;
    };
};
export type SetLocaleApiResponse = unknown;
export type SetLocaleApiArg = {
    body: {
        locale: Locale;
    };
};
export type StartVerificationApiResponse =
    /** status 200 The provider's session. */ IdCheckSession;
export type StartVerificationApiArg = void;
export type ReceiveVerificationCallbackApiResponse = unknown;
export type ReceiveVerificationCallbackApiArg = {
    body: Blob;
};
export type ListOpenAlarmsApiResponse =
    /** status 200 Alarms whose links have not expired. */ OpenAlarms;
export type ListOpenAlarmsApiArg = void;
export type CreateAlarmApiResponse =
    /** status 201 The alarm. After a merge, its ID differs from the request's. */ Alarm;
export type CreateAlarmApiArg = {
    alarmInput: AlarmInput;
};
export type GetAlarmApiResponse =
    /** status 200 One of the caller's alarms. */ Alarm;
export type GetAlarmApiArg = {
    id: string;
};
export type UpdateAlarmLocationApiResponse = unknown;
export type UpdateAlarmLocationApiArg = {
    id: string;
    alarmLocationUpdate: AlarmLocationUpdate;
};
export type EndAlarmApiResponse = unknown;
export type EndAlarmApiArg = {
    id: string;
};
export type WithdrawAlarmApiResponse = unknown;
export type WithdrawAlarmApiArg = {
    id: string;
};
export type GetAlertApiResponse = /** status 200 The alert. */ Alert;
export type GetAlertApiArg = {
    id: string;
};
export type AcknowledgeAlertApiResponse = unknown;
export type AcknowledgeAlertApiArg = {
    id: string;
};
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
    body: {
        email: string;
        locale?: Locale;
    };
};
export type VerifySignInCodeApiResponse = /** status 200 The new session. */ {
    /** Send as `Authorization: Bearer <token>`. */
    token: string;
};
export type VerifySignInCodeApiArg = {
    body: {
        email: string;
        /** Spaces are ignored. */
        code: string;
        locale?: Locale;
    };
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = void;
export type RevokeAllSessionsApiResponse = unknown;
export type RevokeAllSessionsApiArg = void;
export type ListChatsApiResponse = /** status 200 Up to 30 chats. */ ChatPage;
export type ListChatsApiArg = {
    /** The nextCursor of the previous page. */
    cursor?: string;
};
export type GetChatApiResponse = /** status 200 The chat. */ Chat;
export type GetChatApiArg = {
    id: string;
    /** Returns the messages that follow this sequence. Excludes `before`. */
    since?: number;
    /** Returns the messages that precede this sequence. */
    before?: number;
};
export type SendChatMessageApiResponse =
    /** status 200 The stored message. */ ChatMessage;
export type SendChatMessageApiArg = {
    id: string;
    body: {
        /** Generated by the client. */
        id: string;
        text: string;
    };
};
export type MarkChatReadApiResponse = unknown;
export type MarkChatReadApiArg = {
    id: string;
    body: {
        sequence: number;
    };
};
export type ScanVenueCodeApiResponse =
    /** status 200 The attempt that the scan started, completed or repeated. */ CheckIn;
export type ScanVenueCodeApiArg = {
    checkInScan: CheckInScan;
};
export type GetReadinessApiResponse = unknown;
export type GetReadinessApiArg = void;
export type GetLivenessApiResponse = unknown;
export type GetLivenessApiArg = void;
export type StartCompanionSessionApiResponse =
    /** status 200 The session. */ CompanionSession;
export type StartCompanionSessionApiArg = {
    body: {
        id?: string;
        topic?: CompanionTopic;
    };
};
export type StreamCompanionReplyApiResponse =
    /** status 200 Server-sent events, each with one CompanionEvent as its data. The last one has type done or failed. A failure before the first text is a 503 problem with code companion_unavailable. */ CompanionEvent;
export type StreamCompanionReplyApiArg = {
    id: string;
    companionReplyRequest: CompanionReplyRequest;
};
export type EndCompanionSessionApiResponse = unknown;
export type EndCompanionSessionApiArg = {
    id: string;
};
export type ListDiscoverCardsApiResponse =
    /** status 200 Up to 20 cards. */ DiscoverPage;
export type ListDiscoverCardsApiArg = {
    /** The nextCursor of the previous page. */
    cursor?: string;
};
export type GetDiscoverSettingsApiResponse =
    /** status 200 The caller's settings. */ DiscoverSettings;
export type GetDiscoverSettingsApiArg = void;
export type SetDiscoverLocationApiResponse = unknown;
export type SetDiscoverLocationApiArg = {
    coordinates: Coordinates;
};
export type SetDiscoverCityApiResponse = unknown;
export type SetDiscoverCityApiArg = {
    body: {
        city: DiscoverCity;
    };
};
export type SetDiscoverDistanceApiResponse = unknown;
export type SetDiscoverDistanceApiArg = {
    body: {
        distanceKm: number;
    };
};
export type SetDiscoverPreferencesApiResponse = unknown;
export type SetDiscoverPreferencesApiArg = {
    body: {
        preferences: DiscoverPreferences;
        hasConsented: boolean;
    };
};
export type DeleteDiscoverPreferencesApiResponse = unknown;
export type DeleteDiscoverPreferencesApiArg = void;
export type LikeMemberApiResponse = /** status 200 Stored. */ LikeResult;
export type LikeMemberApiArg = {
    id: string;
};
export type PassMemberApiResponse = unknown;
export type PassMemberApiArg = {
    id: string;
};
export type UndoPassApiResponse = unknown;
export type UndoPassApiArg = {
    id: string;
};
export type ListTrustedFriendsApiResponse =
    /** status 200 The caller's friends, oldest first. */ TrustedFriend[];
export type ListTrustedFriendsApiArg = void;
export type CreateTrustedFriendApiResponse =
    /** status 201 The friend, with her number in E.164 format. */ TrustedFriend;
export type CreateTrustedFriendApiArg = {
    trustedFriendInput: TrustedFriendInput;
};
export type DeleteTrustedFriendApiResponse = unknown;
export type DeleteTrustedFriendApiArg = {
    id: string;
};
export type ResendFriendIntroductionApiResponse = unknown;
export type ResendFriendIntroductionApiArg = {
    id: string;
};
export type DecideFriendConnectionApiResponse = unknown;
export type DecideFriendConnectionApiArg = {
    id: string;
    body: {
        isConfirmed: boolean;
    };
};
export type RequestFriendConnectionApiResponse =
    /** status 200 The request awaits the owner's confirmation. */ FriendConnectionRequest;
export type RequestFriendConnectionApiArg = {
    body: {
        token: string;
    };
};
export type ListOpenMeetupsApiResponse =
    /** status 200 Meetups with a timer first, then by start. */ Meetup[];
export type ListOpenMeetupsApiArg = void;
export type CreateMeetupApiResponse = /** status 200 The meetup. */ Meetup;
export type CreateMeetupApiArg = {
    newMeetup: NewMeetup;
};
export type GetMeetupApiResponse =
    /** status 200 The shared plan with the caller's private side. */ Meetup;
export type GetMeetupApiArg = {
    id: string;
};
export type UpdateMeetupApiResponse = /** status 200 The meetup. */ Meetup;
export type UpdateMeetupApiArg = {
    id: string;
    meetupUpdate: MeetupUpdate;
};
export type PreviewMeetupCancellationApiResponse =
    /** status 200 The SMS that the caller's notified friends would get. */ MeetupMessage;
export type PreviewMeetupCancellationApiArg = {
    id: string;
};
export type CancelMeetupApiResponse = /** status 200 The meetup. */ Meetup;
export type CancelMeetupApiArg = {
    id: string;
};
export type SetMeetupOutcomeApiResponse = /** status 200 The meetup. */ Meetup;
export type SetMeetupOutcomeApiArg = {
    id: string;
    body: {
        outcome: MeetupOutcome;
    };
};
export type ArmSafetyTimerApiResponse = /** status 200 The meetup. */ Meetup;
export type ArmSafetyTimerApiArg = {
    id: string;
    body: {
        deadline: string;
    };
};
export type DisarmSafetyTimerApiResponse = /** status 200 The meetup. */ Meetup;
export type DisarmSafetyTimerApiArg = {
    id: string;
};
export type PreviewMeetupMessageApiResponse =
    /** status 200 The SMS that saving this plan would send to the caller's friends. */ MeetupMessage;
export type PreviewMeetupMessageApiArg = {
    connectionId: string;
    /** Omitted for a new meetup. */
    meetupId?: string;
    startsAt: string;
    venueId?: string;
    placeText?: MeetupPlaceText;
    sharesPartnerName: boolean;
};
export type GetSharedMeetupApiResponse =
    /** status 200 The version that the sender last confirmed. */ SharedMeetup;
export type GetSharedMeetupApiArg = {
    id: string;
};
export type AcknowledgeSharedMeetupApiResponse = unknown;
export type AcknowledgeSharedMeetupApiArg = {
    id: string;
};
export type GetQueueCountsApiResponse =
    /** status 200 The number of items that the caller may decide. */ QueueCounts;
export type GetQueueCountsApiArg = void;
export type ListPendingPhotosApiResponse =
    /** status 200 Oldest first. */ PendingPhotoPage;
export type ListPendingPhotosApiArg = {
    /** The nextCursor of the previous page. */
    cursor?: string;
};
export type ApprovePhotoApiResponse = unknown;
export type ApprovePhotoApiArg = {
    id: string;
};
export type RejectPhotoApiResponse = unknown;
export type RejectPhotoApiArg = {
    id: string;
    body: {
        reason: PhotoRejectionReason;
    };
};
export type ListPendingRevisionsApiResponse =
    /** status 200 Oldest first. */ PendingRevisionPage;
export type ListPendingRevisionsApiArg = {
    /** The nextCursor of the previous page. */
    cursor?: string;
};
export type ApproveRevisionApiResponse = unknown;
export type ApproveRevisionApiArg = {
    id: string;
};
export type RejectRevisionApiResponse = unknown;
export type RejectRevisionApiArg = {
    id: string;
    body: {
        reason: RevisionRejectionReason;
    };
};
export type ListOpenReportsApiResponse =
    /** status 200 Underage and harassment first, then oldest first. */ ReportSummaryPage;
export type ListOpenReportsApiArg = {
    /** The nextCursor of the previous page. */
    cursor?: string;
};
export type GetReportDetailApiResponse =
    /** status 200 The report with its evidence. It does not name the reporter. */ ReportDetail;
export type GetReportDetailApiArg = {
    id: string;
};
export type ListEvidenceMessagesApiResponse =
    /** status 200 Newest first. */ EvidenceMessagePage;
export type ListEvidenceMessagesApiArg = {
    id: string;
    /** The nextCursor of the previous page. */
    cursor?: string;
};
export type DismissReportApiResponse = unknown;
export type DismissReportApiArg = {
    id: string;
    body: {
        reason: DismissalReason;
    };
};
export type BanReportedMemberApiResponse = unknown;
export type BanReportedMemberApiArg = {
    id: string;
    body: {
        reason: BanReason;
    };
};
export type BanMemberApiResponse = unknown;
export type BanMemberApiArg = {
    id: string;
    body: {
        reason: BanReason;
    };
};
export type UnbanMemberApiResponse = unknown;
export type UnbanMemberApiArg = {
    id: string;
    body: {
        reason: UnbanReason;
    };
};
export type ListBansApiResponse = /** status 200 Newest first. */ BanPage;
export type ListBansApiArg = {
    /** The nextCursor of the previous page. */
    cursor?: string;
    email?: string;
};
export type ListAuditEntriesApiResponse =
    /** status 200 Newest first. */ AuditEntryPage;
export type ListAuditEntriesApiArg = {
    /** The nextCursor of the previous page. */
    cursor?: string;
};
export type UploadPhotoApiResponse =
    /** status 201 The photo, last in the caller's order. */ OwnPhoto;
export type UploadPhotoApiArg = {
    body: {
        /** A retry with the same ID returns the stored photo. */
        id?: string;
        /** JPEG or PNG. */
        photo: Blob;
    };
};
export type DeletePhotoApiResponse = unknown;
export type DeletePhotoApiArg = {
    id: string;
};
export type ReorderPhotosApiResponse = unknown;
export type ReorderPhotosApiArg = {
    body: {
        photoIds: string[];
    };
};
export type GetPhotoFileApiResponse = /** status 200 The image. */ Blob;
export type GetPhotoFileApiArg = {
    token: string;
};
export type GetOwnProfileApiResponse =
    /** status 200 The caller's profile. reviewStatus is absent until it is first saved. */ OwnProfile;
export type GetOwnProfileApiArg = void;
export type SaveOwnProfileApiResponse =
    /** status 200 The caller's profile. reviewStatus is absent until it is first saved. */ OwnProfile;
export type SaveOwnProfileApiArg = {
    profileInput: ProfileInput;
};
export type SaveProfileVisibilityApiResponse =
    /** status 200 The caller's profile. reviewStatus is absent until it is first saved. */ OwnProfile;
export type SaveProfileVisibilityApiArg = {
    body: {
        visibility: ProfileVisibility;
    };
};
export type GetMemberApiResponse =
    /** status 200 The member's approved profile. */ MemberProfile;
export type GetMemberApiArg = {
    id: string;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
    pushDevice: PushDevice;
};
export type DeletePushTokenApiResponse = unknown;
export type DeletePushTokenApiArg = void;
export type OpenEventSocketApiResponse = unknown;
export type OpenEventSocketApiArg = void;
export type CreateReportApiResponse =
    /** status 200 The open report. */ OwnReport;
export type CreateReportApiArg = {
    body: {
        memberId: string;
    };
};
export type ListOwnReportsApiResponse =
    /** status 200 The caller's reports, newest first. */ OwnReportPage;
export type ListOwnReportsApiArg = {
    /** The nextCursor of the previous page. */
    cursor?: string;
};
export type UpdateReportApiResponse = unknown;
export type UpdateReportApiArg = {
    id: string;
    reportDetailsInput: ReportDetailsInput;
};
export type MarkReportOutcomesReadApiResponse = unknown;
export type MarkReportOutcomesReadApiArg = void;
export type ListBlockedMembersApiResponse =
    /** status 200 The members that the caller blocked, newest first. */ BlockedMemberPage;
export type ListBlockedMembersApiArg = {
    /** The nextCursor of the previous page. */
    cursor?: string;
};
export type BlockMemberApiResponse = unknown;
export type BlockMemberApiArg = {
    id: string;
};
export type UnblockMemberApiResponse = unknown;
export type UnblockMemberApiArg = {
    id: string;
};
export type ListPastConnectionsApiResponse =
    /** status 200 The connections that ended in the last 6 months, newest first. */ PastConnectionPage;
export type ListPastConnectionsApiArg = {
    /** The nextCursor of the previous page. */
    cursor?: string;
};
export type ListHelplinesApiResponse =
    /** status 200 The helplines, in display order. */ Helpline[];
export type ListHelplinesApiArg = void;
export type GetTaxiLinkApiResponse =
    /** status 200 The booking link. The app fills in the position, which therefore never reaches this server. */ {
        /** Holds `{lat}` and `{lng}`. Absent when none is configured. */
        urlTemplate?: string;
    };
export type GetTaxiLinkApiArg = void;
export type ListTimelineEntriesApiResponse =
    /** status 200 The caller's entries, latest first. A planned meetup is listed at its start time. */ TimelinePage;
export type ListTimelineEntriesApiArg = {
    /** The nextCursor of the previous page. */
    cursor?: string;
};
export type ListVenuesApiResponse =
    /** status 200 The active venues. */ VenueList;
export type ListVenuesApiArg = void;
export type GetVenueApiResponse = /** status 200 The venue. */ Venue;
export type GetVenueApiArg = {
    id: string;
};
export type GetVenueSafeWordApiResponse =
    /** status 200 The safe word. */ VenueSafeWord;
export type GetVenueSafeWordApiArg = {
    id: string;
};
export type Locale = "de" | "en";
export type AccountState = "onboarding" | "underage" | "banned" | "active";
export type IdStatus = "none" | "pending" | "verified" | "failed";
export type IdFailureReason =
    "rejected" | "expired" | "duplicate" | "mismatch" | "reversed";
export type Me = {
    id: string;
    email: string;
    locale: Locale;
    accountState: AccountState;
    idStatus: IdStatus;
    idFailureReason?: IdFailureReason;
    trialEndsAt: string;
    /** The trial has ended without verification. */
    isLocked: boolean;
    role: "member" | "moderator";
    hasProfile: boolean;
    age?: number;
    banReason?: string;
    /** The address for appeals and questions. */
    operatorEmail: string;
};
export type Problem = {
    status: number;
    title: string;
    /** Stable identifier that the app maps to user text. */
    code: string;
    /** Technical description for developers. */
    detail: string;
};
export type IdCheckSession = {
    /** Opens in the in-app browser. */
    url: string;
    /** The deep link to which the provider redirects. */
    returnUrl: string;
};
export type AlarmKind = "manual" | "test" | "timer";
export type OpenAlarm = {
    id: string;
    kind: AlarmKind;
};
export type OpenAlert = {
    id: string;
    kind: AlarmKind;
    isAcknowledged: boolean;
};
export type OpenAlarms = {
    sent: OpenAlarm[];
    received: OpenAlert[];
};
export type AlarmState = "sent" | "resolved";
export type AlarmLocation = {
    lat: number;
    lng: number;
    accuracyMeters?: number;
    measuredAt: string;
    ageSeconds: number;
};
export type AlarmDeliveryStatus =
    "pending" | "accepted" | "failed" | "acknowledged";
export type AlarmRecipient = {
    id: string;
    name: string;
    status: AlarmDeliveryStatus;
    /** The status is failed because the alarm ended before the alert was sent. */
    isCancelled: boolean;
    /** The gateway that accepted the alert. */
    acceptedChannel?: "sms" | "push";
    acknowledgedAt?: string;
};
export type Alarm = {
    id: string;
    kind: AlarmKind;
    state: AlarmState;
    triggeredAt: string;
    receivedAt: string;
    resolvedAt?: string;
    location?: AlarmLocation;
    recipients: AlarmRecipient[];
    /** Nobody has acknowledged after 60 seconds. */
    isUnanswered: boolean;
    /** The friends' links no longer work. */
    isExpired: boolean;
};
export type AlarmDeviceTime = string | null;
export type AlarmLocationInput = {
    lat?: number | null;
    lng?: number | null;
    accuracyMeters?: number | null;
    measuredAt?: AlarmDeviceTime;
} | null;
export type AlarmInput = {
    id: string;
    isTest?: boolean;
    triggeredAt?: AlarmDeviceTime;
    sentAt?: AlarmDeviceTime;
    location?: AlarmLocationInput;
};
export type AlarmLocationUpdate = {
    sentAt?: AlarmDeviceTime;
    location: AlarmLocationInput;
};
export type AlertMeetup = {
    startsAt: string;
    place: string;
    address: string;
    partnerName: string;
    safeWord: string;
};
export type Alert = {
    id: string;
    senderName: string;
    kind: AlarmKind;
    state: AlarmState;
    triggeredAt: string;
    /** The alarm reached the server well after it was triggered. */
    isDelayed: boolean;
    resolvedAt?: string;
    acknowledgedAt?: string;
    location?: AlarmLocation;
    meetup?: AlertMeetup;
};
export type MemberSummary = {
    id: string;
    /** The last approved name. */
    displayName: string;
    /** A thumbnail. Present exactly when the caller may open the profile. */
    photoUrl?: string;
};
export type ChatMessage = {
    id: string;
    /** Counts a chat's messages from 1, without gaps. */
    sequence: number;
    senderId: string;
    text: string;
    sentAt: string;
};
export type ChatSummary = {
    /** Also the ID of the connection. */
    id: string;
    partner: MemberSummary;
    connectedAt: string;
    /** Capped at 100. */
    unreadCount: number;
    lastMessage?: ChatMessage;
};
export type ChatPage = {
    items: ChatSummary[];
    /** The chats with an unread message on any page, capped at 100. */
    unreadChatCount: number;
    nextCursor?: string;
};
export type Chat = {
    id: string;
    partner: MemberSummary;
    connectedAt: string;
    /** The sequence of the chat's latest message, or 0. */
    lastSequence: number;
    /** The caller's own read marker. */
    lastReadSequence: number;
    /** In sequence order. */
    messages: ChatMessage[];
};
export type CheckIn = {
    id: string;
    meetupId: string;
    venueId: string;
    state: "waiting" | "complete" | "expired";
    isStartedByCaller: boolean;
    /** Relative so that a wrong phone clock cannot distort the countdown. */
    remainingSeconds: number;
    completedAt?: string;
};
export type CheckInScan = {
    /** The content of a QR code or the typed digits. */
    code: string;
    meetupId?: string;
    venueId?: string;
};
export type CompanionTopic =
    | "unsafeNow"
    | "firstMeetup"
    | "redFlags"
    | "romanceScam"
    | "spikedDrink"
    | "gettingHome"
    | "afterIncident"
    | "crisis"
    | "justListen";
export type CompanionSession = {
    id: string;
    topic?: CompanionTopic;
    startedAt: string;
};
export type CompanionEvent = {
    type: "text" | "done" | "failed";
    /** The next part of the reply. */
    text?: string;
};
export type CompanionMessage = {
    author: "member" | "companion";
    text: string;
};
export type CompanionReplyRequest = {
    locale?: Locale;
    /** Oldest first. The last message is the member's. */
    messages: CompanionMessage[];
};
export type MemberProfile = {
    id: string;
    displayName: string;
    age: number;
    bio: string;
    interests: string[];
    photoUrls: string[];
};
export type MemberPreview = {
    id: string;
    age: number;
    interests: string[];
    blurredPhotoUrl: string;
};
export type DiscoverCard = {
    id: string;
    /** The upper bound of the distance band: 2, 5, 10, 25 or 50. */
    distanceBandKm: number;
    profile?: MemberProfile;
    preview?: MemberPreview;
};
export type DiscoverPage = {
    items: DiscoverCard[];
    nextCursor?: string;
};
export type DiscoverCity =
    | "munich"
    | "augsburg"
    | "freising"
    | "ingolstadt"
    | "landshut"
    | "nuremberg"
    | "regensburg"
    | "rosenheim";
export type Gender = "woman" | "man" | "nonbinary";
export type DiscoverPreferences = {
    gender?: Gender;
    /** Empty or complete means everyone, including members who state no gender. */
    shownGenders: Gender[];
    minAge: number;
    /** 80 means no upper limit. */
    maxAge: number;
};
export type DiscoverSettings = {
    distanceKm: number;
    hasLocation: boolean;
    city?: DiscoverCity;
    preferences?: DiscoverPreferences;
    /** Whether the caller's own profile may appear in Discover. */
    isDiscoverable: boolean;
};
export type Coordinates = {
    lat: number;
    lng: number;
};
export type LikeResult = {
    /** Present when the like is mutual. */
    connectionId?: string;
};
export type TrustedFriendStatus =
    "sms" | "connectionPending" | "connected" | "optedOut";
export type TrustedFriend = {
    id: string;
    name: string;
    phone: string;
    status: TrustedFriendStatus;
    memberId?: string;
    /** The introduction SMS was refused, past the quota or retried for 24 hours. Alerts are still attempted. */
    hasIntroductionFailed: boolean;
    /** The approved name of the account that awaits confirmation. */
    pendingMemberName?: string;
};
export type TrustedFriendInput = {
    name: string;
    /** Any common spelling. A national number is read as German. */
    phone: string;
};
export type FriendConnectionRequest = {
    ownerName: string;
};
export type MeetupPartner = {
    id: string;
    name: string;
};
export type MeetupState = "planned" | "checkedIn" | "done" | "cancelled";
export type MeetupPlace = {
    name: string;
    /** False for free text and for a venue that is no longer a partner. */
    isSafeVenue: boolean;
    venueId?: string;
    address?: string;
    safeWord?: string;
};
export type ConfirmedMeetup = {
    startsAt: string;
    place: MeetupPlace;
};
export type NotifiedFriend = {
    id: string;
    name: string;
    /** The delivery of the latest message. */
    status: "pending" | "sent" | "failed";
};
export type SafetyTimer = {
    state: "armed" | "fired";
    deadline: string;
    alarmId?: string;
};
export type MeetupOutcome = "good" | "neutral" | "bad";
export type Meetup = {
    id: string;
    connectionId: string;
    partner?: MeetupPartner;
    state: MeetupState;
    version: number;
    startsAt: string;
    place: MeetupPlace;
    checkIn?: CheckIn;
    confirmed?: ConfirmedMeetup;
    /** The plan or its cancellation is newer than what the caller confirmed. */
    needsConfirmation: boolean;
    canChange: boolean;
    canSetOutcome: boolean;
    sharesPartnerName: boolean;
    notifiedFriends: NotifiedFriend[];
    timer?: SafetyTimer;
    outcome?: MeetupOutcome;
};
export type MeetupPlaceText = string;
export type MeetupPlan = {
    startsAt: string;
    venueId?: string;
    placeText?: MeetupPlaceText;
};
export type MeetupPrecautions = {
    notifiedFriendIds?: string[];
    sharesPartnerName?: boolean;
    /** Omitting it leaves an armed timer unchanged. */
    timerDeadline?: string;
};
export type NewMeetup = {
    id: string;
    connectionId: string;
    plan: MeetupPlan;
    precautions?: MeetupPrecautions;
};
export type MeetupUpdate = {
    /** The version that the caller saw. */
    version: number;
    plan: MeetupPlan;
    precautions: MeetupPrecautions;
};
export type MeetupMessage = {
    text: string;
};
export type SharedMeetup = {
    senderName: string;
    startsAt: string;
    place: string;
    address?: string;
    partnerName?: string;
    isCancelled: boolean;
};
export type QueueCounts = {
    reports: number;
    photos: number;
    profiles: number;
};
export type PendingPhoto = {
    id: string;
    memberId: string;
    memberName?: string;
    age?: number;
    url: string;
    /** Thumbnails for comparison. */
    approvedPhotoUrls: string[];
    submittedAt: string;
};
export type PendingPhotoPage = {
    items: PendingPhoto[];
    nextCursor?: string;
};
export type PhotoRejectionReason =
    "noFace" | "otherPerson" | "minor" | "explicit" | "contactDetails";
export type ProfileText = {
    displayName: string;
    bio: string;
    interests: string[];
};
export type PendingRevision = {
    /** Changes with every edit. */
    id: string;
    memberId: string;
    age?: number;
    text: ProfileText;
    approvedText?: ProfileText;
    submittedAt: string;
};
export type PendingRevisionPage = {
    items: PendingRevision[];
    nextCursor?: string;
};
export type RevisionRejectionReason =
    "name" | "offensive" | "contactDetails" | "advertising";
export type ReportReason = "harassment" | "fake" | "underage" | "other";
export type ReportStatus = "open" | "actioned" | "dismissed";
export type ReportSummary = {
    id: string;
    memberName?: string;
    reason: ReportReason;
    note: string;
    status: ReportStatus;
    createdAt: string;
};
export type ReportSummaryPage = {
    items: ReportSummary[];
    nextCursor?: string;
};
export type EvidenceProfile = {
    text: ProfileText;
    age?: number;
    photoUrls: string[];
    capturedAt: string;
};
export type ReportDetail = {
    report: ReportSummary;
    memberId: string;
    isMemberBanned: boolean;
    isMemberDeleted: boolean;
    /** Each captured version of the reported profile, newest first. */
    profiles: EvidenceProfile[];
    /** The latest 30 other reports about any account of the same person. */
    otherReports: ReportSummary[];
};
export type EvidenceMessage = {
    id: number;
    isFromReportedMember: boolean;
    text: string;
    sentAt: string;
};
export type EvidenceMessagePage = {
    items: EvidenceMessage[];
    nextCursor?: string;
};
export type DismissalReason = "noViolation" | "insufficientEvidence";
export type BanReason =
    "harassment" | "fake" | "underage" | "scam" | "explicit" | "other";
export type UnbanReason = "appealUpheld" | "mistake";
export type Ban = {
    /** The member's ID. */
    id: string;
    memberName?: string;
    reason: BanReason;
    isCarriedOver: boolean;
    isMemberDeleted: boolean;
    createdAt: string;
};
export type BanPage = {
    items: Ban[];
    nextCursor?: string;
};
export type AuditAction =
    | "approvePhoto"
    | "rejectPhoto"
    | "approveProfile"
    | "rejectProfile"
    | "dismissReport"
    | "ban"
    | "unban"
    | "grantRole"
    | "revokeRole";
export type AuditEntry = {
    id: number;
    action: AuditAction;
    /** A value of the action's reason enum. */
    reason?: string;
    moderatorName?: string;
    memberName?: string;
    createdAt: string;
};
export type AuditEntryPage = {
    items: AuditEntry[];
    nextCursor?: string;
};
export type ReviewStatus = "pending" | "approved" | "rejected";
export type OwnPhoto = {
    id: string;
    /** A signed path that expires. */
    url: string;
    reviewStatus: ReviewStatus;
    /** A PhotoRejectionReason. */
    rejectionReason?: string;
};
export type ProfileVisibility = "verified" | "connections" | "hidden";
export type OwnProfile = {
    displayName: string;
    bio: string;
    interests: string[];
    visibility: ProfileVisibility;
    reviewStatus?: ReviewStatus;
    /** A RevisionRejectionReason. */
    rejectionReason?: string;
    photos: OwnPhoto[];
};
export type ProfileInput = {
    displayName: string;
    bio: string;
    /** The app translates the keys that it knows and shows any other value as written. */
    interests: string[];
    visibility: ProfileVisibility;
};
export type PushDevice = {
    platform: "ios" | "android";
    /** The native APNs or FCM token. */
    token: string;
};
export type EventType =
    | "message"
    | "match"
    | "checkin.scan"
    | "alarm"
    | "connection"
    | "meetup"
    | "friend"
    | "account";
export type Event = {
    type: EventType;
    /** The ID of the resource that changed. */
    resourceId: string;
    message?: ChatMessage;
};
export type OwnReport = {
    id: string;
    /** Absent if the reporter could not see the name. */
    memberName?: string;
    reason: ReportReason;
    note: string;
    status: ReportStatus;
    dismissalReason?: DismissalReason;
    isOutcomeUnread: boolean;
    createdAt: string;
};
export type OwnReportPage = {
    items: OwnReport[];
    /** The number of unread outcomes on all pages. */
    unreadCount: number;
    nextCursor?: string;
};
export type ReportDetailsInput = {
    reason: ReportReason;
    note: string;
};
export type BlockedMember = {
    id: string;
    /** Absent if the caller could not see the name. */
    name?: string;
    blockedAt: string;
};
export type BlockedMemberPage = {
    items: BlockedMember[];
    nextCursor?: string;
};
export type PastConnection = {
    id: string;
    memberId: string;
    firstName?: string;
    startedAt: string;
    endedAt: string;
};
export type PastConnectionPage = {
    items: PastConnection[];
    nextCursor?: string;
};
export type HelplineText = {
    de: string;
    en: string;
};
export type HelplineDailyHours = {
    openHour: number;
    closeHour: number;
};
export type Helpline = {
    id: string;
    name: string;
    /** Dialled as written. */
    phone: string;
    url?: string;
    description: HelplineText;
    hours: HelplineText;
    dailyHours?: HelplineDailyHours;
};
export type TimelineMeetup = {
    id: string;
    place: string;
    partnerName?: string;
    isCancelled: boolean;
};
export type TimelineAlarm = {
    kind: AlarmKind;
    state: AlarmState;
};
export type TimelineTalk = {
    topic?: CompanionTopic;
    durationSeconds: number;
};
export type TimelineEntry = {
    id: string;
    type: "meetup" | "checkin" | "alarm" | "companion";
    refId: string;
    at: string;
    meetup?: TimelineMeetup;
    alarm?: TimelineAlarm;
    companion?: TimelineTalk;
};
export type TimelinePage = {
    items: TimelineEntry[];
    nextCursor?: string;
};
export type VenueCategory = "cafe" | "bar" | "restaurant";
export type VenueOpeningPeriod = {
    /** Monday is 1. */
    weekday: number;
    opens: string;
    closes: string;
};
export type Venue = {
    id: string;
    name: string;
    category: VenueCategory;
    address: string;
    location: Coordinates;
    openingHours: VenueOpeningPeriod[];
    isOpen: boolean;
    /** The next closing or opening. Absent for a venue that never closes. */
    openStateChangesAt?: string;
    safeWordSupported: boolean;
    isActive: boolean;
};
export type VenueList = {
    items: Venue[];
};
export type VenueSafeWord = {
    safeWord: string;
};
export const {
    useGetMeQuery,
    useDeleteAccountMutation,
    useExportAccountQuery,
    useCompleteOnboardingMutation,
    useSetLocaleMutation,
    useStartVerificationMutation,
    useReceiveVerificationCallbackMutation,
    useListOpenAlarmsQuery,
    useCreateAlarmMutation,
    useGetAlarmQuery,
    useUpdateAlarmLocationMutation,
    useEndAlarmMutation,
    useWithdrawAlarmMutation,
    useGetAlertQuery,
    useAcknowledgeAlertMutation,
    useRequestSignInCodeMutation,
    useVerifySignInCodeMutation,
    useRevokeSessionMutation,
    useRevokeAllSessionsMutation,
    useListChatsQuery,
    useGetChatQuery,
    useSendChatMessageMutation,
    useMarkChatReadMutation,
    useScanVenueCodeMutation,
    useGetReadinessQuery,
    useGetLivenessQuery,
    useStartCompanionSessionMutation,
    useStreamCompanionReplyMutation,
    useEndCompanionSessionMutation,
    useListDiscoverCardsQuery,
    useGetDiscoverSettingsQuery,
    useSetDiscoverLocationMutation,
    useSetDiscoverCityMutation,
    useSetDiscoverDistanceMutation,
    useSetDiscoverPreferencesMutation,
    useDeleteDiscoverPreferencesMutation,
    useLikeMemberMutation,
    usePassMemberMutation,
    useUndoPassMutation,
    useListTrustedFriendsQuery,
    useCreateTrustedFriendMutation,
    useDeleteTrustedFriendMutation,
    useResendFriendIntroductionMutation,
    useDecideFriendConnectionMutation,
    useRequestFriendConnectionMutation,
    useListOpenMeetupsQuery,
    useCreateMeetupMutation,
    useGetMeetupQuery,
    useUpdateMeetupMutation,
    usePreviewMeetupCancellationQuery,
    useCancelMeetupMutation,
    useSetMeetupOutcomeMutation,
    useArmSafetyTimerMutation,
    useDisarmSafetyTimerMutation,
    usePreviewMeetupMessageQuery,
    useGetSharedMeetupQuery,
    useAcknowledgeSharedMeetupMutation,
    useGetQueueCountsQuery,
    useListPendingPhotosQuery,
    useApprovePhotoMutation,
    useRejectPhotoMutation,
    useListPendingRevisionsQuery,
    useApproveRevisionMutation,
    useRejectRevisionMutation,
    useListOpenReportsQuery,
    useGetReportDetailQuery,
    useListEvidenceMessagesQuery,
    useDismissReportMutation,
    useBanReportedMemberMutation,
    useBanMemberMutation,
    useUnbanMemberMutation,
    useListBansQuery,
    useListAuditEntriesQuery,
    useUploadPhotoMutation,
    useDeletePhotoMutation,
    useReorderPhotosMutation,
    useGetPhotoFileQuery,
    useGetOwnProfileQuery,
    useSaveOwnProfileMutation,
    useSaveProfileVisibilityMutation,
    useGetMemberQuery,
    useRegisterPushTokenMutation,
    useDeletePushTokenMutation,
    useOpenEventSocketQuery,
    useCreateReportMutation,
    useListOwnReportsQuery,
    useUpdateReportMutation,
    useMarkReportOutcomesReadMutation,
    useListBlockedMembersQuery,
    useBlockMemberMutation,
    useUnblockMemberMutation,
    useListPastConnectionsQuery,
    useListHelplinesQuery,
    useGetTaxiLinkQuery,
    useListTimelineEntriesQuery,
    useListVenuesQuery,
    useGetVenueQuery,
    useGetVenueSafeWordQuery,
} = injectedRtkApi;
