import {
    api,
    type AuditEntryPage,
    type BanPage,
    type BlockedMemberPage,
    type EvidenceMessagePage,
    type OwnReportPage,
    type PastConnectionPage,
    type PendingPhotoPage,
    type PendingRevisionPage,
    type ReportSummaryPage,
} from "./generated";

type Cursor = string | null;

const infiniteQueryOptions = {
    initialPageParam: null,
    getNextPageParam: (page: { nextCursor?: string }) => page.nextCursor,
};

const buildRequest = (url: string, cursor: Cursor, email?: string) => ({
    url,
    params: { cursor: cursor ?? undefined, email },
});

/** The paged lists of reports, blocks and the console as infinite queries, which the generator cannot emit. */
const moderationPagesApi = api.injectEndpoints({
    endpoints: (build) => {
        const defineList = <Page extends { nextCursor?: string }>(
            url: string,
            tag:
                | "Reports"
                | "Blocks"
                | "ReviewQueue"
                | "ReportQueue"
                | "AuditLog",
        ) =>
            build.infiniteQuery<Page, void, Cursor>({
                infiniteQueryOptions,
                query: ({ pageParam }) => buildRequest(url, pageParam),
                providesTags: [tag],
            });
        return {
            ownReports: defineList<OwnReportPage>("/reports", "Reports"),
            blockedMembers: defineList<BlockedMemberPage>("/blocks", "Blocks"),
            pastConnections: defineList<PastConnectionPage>(
                "/past-connections",
                "Blocks",
            ),
            pendingPhotos: defineList<PendingPhotoPage>(
                "/moderation/photos",
                "ReviewQueue",
            ),
            pendingRevisions: defineList<PendingRevisionPage>(
                "/moderation/revisions",
                "ReviewQueue",
            ),
            openReports: defineList<ReportSummaryPage>(
                "/moderation/reports",
                "ReportQueue",
            ),
            auditEntries: defineList<AuditEntryPage>(
                "/moderation/audit-log",
                "AuditLog",
            ),
            bans: build.infiniteQuery<BanPage, { email?: string }, Cursor>({
                infiniteQueryOptions,
                query: ({ pageParam, queryArg }) =>
                    buildRequest("/moderation/bans", pageParam, queryArg.email),
                providesTags: ["Bans"],
            }),
            evidenceMessages: build.infiniteQuery<
                EvidenceMessagePage,
                { reportId: string },
                Cursor
            >({
                infiniteQueryOptions,
                query: ({ pageParam, queryArg }) =>
                    buildRequest(
                        `/moderation/reports/${queryArg.reportId}/messages`,
                        pageParam,
                    ),
            }),
        };
    },
});

export const {
    useOwnReportsInfiniteQuery,
    useBlockedMembersInfiniteQuery,
    usePastConnectionsInfiniteQuery,
    usePendingPhotosInfiniteQuery,
    usePendingRevisionsInfiniteQuery,
    useOpenReportsInfiniteQuery,
    useAuditEntriesInfiniteQuery,
    useBansInfiniteQuery,
    useEvidenceMessagesInfiniteQuery,
} = moderationPagesApi;
