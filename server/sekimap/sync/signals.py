from blinker import Namespace

signals = Namespace()

records_changed = signals.signal(
    "records-changed",
    doc="""Sent after a commit that gives devices something to pull.

    Keyword arguments: `owner_company_id`, and `partner_company_ids`, the partner companies that
    could read a changed row before or after the commit.
    A receiver must not raise, because the commit has already succeeded.
    """,
)
