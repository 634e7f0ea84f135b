import { cursorPagination, toCursorParams } from "./cursorPagination";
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

/** The paged lists of reports, blocks and the console as infinite queries. */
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
            build.infiniteQuery<Page, void, string>({
                infiniteQueryOptions: cursorPagination,
                query: ({ pageParam }) => ({
                    url,
                    params: toCursorParams(pageParam),
                }),
                // A cached queue would offer decided items again.
                keepUnusedDataFor: 0,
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
            bans: build.infiniteQuery<BanPage, { email?: string }, string>({
                infiniteQueryOptions: cursorPagination,
                query: ({ pageParam, queryArg }) => ({
                    url: "/moderation/bans",
                    params: { ...toCursorParams(pageParam), ...queryArg },
                }),
                providesTags: ["Bans"],
            }),
            evidenceMessages: build.infiniteQuery<
                EvidenceMessagePage,
                { reportId: string },
                string
            >({
                infiniteQueryOptions: cursorPagination,
                query: ({ pageParam, queryArg }) => ({
                    url: `/moderation/reports/${queryArg.reportId}/messages`,
                    params: toCursorParams(pageParam),
                }),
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
