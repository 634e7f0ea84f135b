package httpapi

import (
	"context"

	"isara/backend/internal/connection"
	"isara/backend/internal/moderation"
)

// ModerationHandlers serves reports, blocks and the moderation console.
type ModerationHandlers struct {
	Moderation  *moderation.Service
	Connections *connection.Service
}

func (h ModerationHandlers) GetQueueCounts(ctx context.Context, _ GetQueueCountsRequestObject) (GetQueueCountsResponseObject, error) {
	counts, err := h.Moderation.GetQueueCounts(ctx, getCaller(ctx))
	return GetQueueCounts200JSONResponse(counts), err
}

func (h ModerationHandlers) ListPendingPhotos(ctx context.Context, request ListPendingPhotosRequestObject) (ListPendingPhotosResponseObject, error) {
	page, err := h.Moderation.ListPendingPhotos(ctx, getCaller(ctx), request.Params.Cursor)
	return ListPendingPhotos200JSONResponse(page), err
}

func (h ModerationHandlers) ApprovePhoto(ctx context.Context, request ApprovePhotoRequestObject) (ApprovePhotoResponseObject, error) {
	return ApprovePhoto204Response{}, h.Moderation.ApprovePhoto(ctx, getCaller(ctx), request.ID)
}

func (h ModerationHandlers) RejectPhoto(ctx context.Context, request RejectPhotoRequestObject) (RejectPhotoResponseObject, error) {
	return RejectPhoto204Response{}, h.Moderation.RejectPhoto(ctx, getCaller(ctx), request.ID, request.Body.Reason)
}

func (h ModerationHandlers) ListPendingRevisions(ctx context.Context, request ListPendingRevisionsRequestObject) (ListPendingRevisionsResponseObject, error) {
	page, err := h.Moderation.ListPendingRevisions(ctx, getCaller(ctx), request.Params.Cursor)
	return ListPendingRevisions200JSONResponse(page), err
}

func (h ModerationHandlers) ApproveRevision(ctx context.Context, request ApproveRevisionRequestObject) (ApproveRevisionResponseObject, error) {
	return ApproveRevision204Response{}, h.Moderation.ApproveRevision(ctx, getCaller(ctx), request.ID)
}

func (h ModerationHandlers) RejectRevision(ctx context.Context, request RejectRevisionRequestObject) (RejectRevisionResponseObject, error) {
	return RejectRevision204Response{}, h.Moderation.RejectRevision(ctx, getCaller(ctx), request.ID, request.Body.Reason)
}

func (h ModerationHandlers) ListOpenReports(ctx context.Context, request ListOpenReportsRequestObject) (ListOpenReportsResponseObject, error) {
	page, err := h.Moderation.ListOpenReports(ctx, getCaller(ctx), request.Params.Cursor)
	return ListOpenReports200JSONResponse(page), err
}

func (h ModerationHandlers) GetReportDetail(ctx context.Context, request GetReportDetailRequestObject) (GetReportDetailResponseObject, error) {
	detail, err := h.Moderation.GetReportDetail(ctx, getCaller(ctx), request.ID)
	return GetReportDetail200JSONResponse(detail), err
}

func (h ModerationHandlers) ListEvidenceMessages(ctx context.Context, request ListEvidenceMessagesRequestObject) (ListEvidenceMessagesResponseObject, error) {
	page, err := h.Moderation.ListEvidenceMessages(ctx, getCaller(ctx), request.ID, request.Params.Cursor)
	return ListEvidenceMessages200JSONResponse(page), err
}

func (h ModerationHandlers) DismissReport(ctx context.Context, request DismissReportRequestObject) (DismissReportResponseObject, error) {
	return DismissReport204Response{}, h.Moderation.DismissReport(ctx, getCaller(ctx), request.ID, request.Body.Reason)
}

func (h ModerationHandlers) BanReportedMember(ctx context.Context, request BanReportedMemberRequestObject) (BanReportedMemberResponseObject, error) {
	return BanReportedMember204Response{}, h.Moderation.BanReportedMember(ctx, getCaller(ctx), request.ID, request.Body.Reason)
}

func (h ModerationHandlers) BanMember(ctx context.Context, request BanMemberRequestObject) (BanMemberResponseObject, error) {
	return BanMember204Response{}, h.Moderation.BanMember(ctx, getCaller(ctx), request.ID, request.Body.Reason)
}

func (h ModerationHandlers) UnbanMember(ctx context.Context, request UnbanMemberRequestObject) (UnbanMemberResponseObject, error) {
	return UnbanMember204Response{}, h.Moderation.UnbanMember(ctx, getCaller(ctx), request.ID, request.Body.Reason)
}

func (h ModerationHandlers) ListBans(ctx context.Context, request ListBansRequestObject) (ListBansResponseObject, error) {
	page, err := h.Moderation.ListBans(ctx, request.Params.Email, request.Params.Cursor)
	return ListBans200JSONResponse(page), err
}

func (h ModerationHandlers) ListAuditEntries(ctx context.Context, request ListAuditEntriesRequestObject) (ListAuditEntriesResponseObject, error) {
	page, err := h.Moderation.ListAuditEntries(ctx, getCaller(ctx), request.Params.Cursor)
	return ListAuditEntries200JSONResponse(page), err
}
