package httpapi

import "context"

func (h MeetupHandlers) ScanVenueCode(ctx context.Context, request ScanVenueCodeRequestObject) (ScanVenueCodeResponseObject, error) {
	checkIn, err := h.CheckIns.RecordScan(ctx, getCaller(ctx), *request.Body)
	return ScanVenueCode200JSONResponse(checkIn), err
}
