export type AuditAction =
  | 'lead_contacted'
  | 'lead_joined'
  | 'lead_linked'
  | 'lead_rejected'
  | 'lead_reopened'
  | 'reward_changed'
  | 'payout_approved'
  | 'payout_rejected'
  | 'order_refunded'
  | 'refund_retried'
  | 'cafe_suspended'
  | 'cafe_reinstated'
  | 'statement_settled'
  | 'promotion_saved'
  | 'promotion_deleted';

/** One admin action on one record. */
export interface AuditEntry {
  id: string;
  /** The Firestore path of the record, such as `orders/<id>`. */
  recordPath: string;
  action: AuditAction;
  /** A reason, amount or month that the action carried; may be empty. */
  detail: string;
  /** Both are null after the admin's account is deleted. */
  adminId: string | null;
  adminName: string | null;
  createdAt: number;
}
