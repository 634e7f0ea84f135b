package httpapi

import "context"

func (h ModerationHandlers) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	report, err := h.Moderation.CreateReport(ctx, getCaller(ctx), request.Body.MemberID)
	return CreateReport200JSONResponse(report), err
}

func (h ModerationHandlers) UpdateReport(ctx context.Context, request UpdateReportRequestObject) (UpdateReportResponseObject, error) {
	return UpdateReport204Response{}, h.Moderation.UpdateReport(ctx, getCaller(ctx), request.ID, *request.Body)
}

func (h ModerationHandlers) ListOwnReports(ctx context.Context, request ListOwnReportsRequestObject) (ListOwnReportsResponseObject, error) {
	page, err := h.Moderation.ListOwnReports(ctx, getCaller(ctx), request.Params.Cursor)
	return ListOwnReports200JSONResponse(page), err
}

func (h ModerationHandlers) MarkReportOutcomesRead(ctx context.Context, _ MarkReportOutcomesReadRequestObject) (MarkReportOutcomesReadResponseObject, error) {
	return MarkReportOutcomesRead204Response{}, h.Moderation.MarkReportOutcomesRead(ctx, getCaller(ctx))
}
