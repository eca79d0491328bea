/** Fetched as one piece, when a consultation is first opened or scheduled. */
export { BookingForm } from './booking-form'
export { ConsultationDetail } from './consultation-detail'
