{#- Tables and inline styles, because many mail clients drop style sheets and flex layout. -#}
{%- let heading_style = "margin:28px 0 4px;font-size:17px;line-height:24px" -%}
{%- let secondary_style = "margin:0;font-size:14px;line-height:20px;color:#55635A" -%}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light only">
  <title>Induction report: {{ report.full_name }}</title>
</head>
<body style="margin:0;background:#F4F6F4">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:600px;margin:24px auto;table-layout:fixed;overflow-wrap:anywhere;font-family:'Noto Sans',-apple-system,'Segoe UI',Roboto,Arial,sans-serif;font-size:15px;line-height:22px;color:#0F1A13">
    <tr>
      <td style="padding:20px 24px;border-radius:20px 20px 0 0;background:#10231A">
        <table role="presentation" cellpadding="0" cellspacing="0">
          <tr>
            <td width="56"><img src="cid:mark" width="44" height="44" alt="Tallygate" style="display:block"></td>
            <td>
              <div style="font-size:17px;font-weight:700;color:#FFFFFF">Induction report</div>
              <div style="font-size:14px;line-height:20px;color:#A9C2B2">{{ report.site_name }} · {{ report.site_address }}</div>
            </td>
          </tr>
        </table>
      </td>
    </tr>
    <tr>
      <td style="padding:24px;border-radius:0 0 20px 20px;background:#FFFFFF">
        <h1 style="margin:0 0 4px;font-size:26px;line-height:32px">{{ report.full_name }}</h1>
        <p style="margin:0">{{ report.trade }} · {{ report.company }}</p>
        <p style="{{ secondary_style }}">Completed {{ report.completed_at }}</p>
        {%- for warning in report.warnings %}
        <p style="margin:16px 0 0;padding:12px 16px;border-radius:14px;background:#FFF0D6;font-size:14px;font-weight:600;color:#8A4B00">{{ warning }}</p>
        {%- endfor %}

        {%- for card in report.cards %}
        <h2 style="{{ heading_style }}">{{ card.title }}</h2>
        <p style="{{ secondary_style }}">No. {{ card.number }} · {% if card.expired_on.is_some() %}<strong style="color:#8A4B00">{{ card.expiry }}</strong>{% else %}{{ card.expiry }}{% endif %}</p>
        {%- if has_inline_photos %}
        <img src="cid:{{ card.photo_media_id }}" width="340" alt="Photo: {{ card.title }}" style="display:block;max-width:100%;margin-top:8px;border-radius:8px">
        {%- endif %}
        {%- endfor %}

        <h2 style="{{ heading_style }}">Rules and notices</h2>
        {%- if report.notices.is_empty() %}
        <p style="{{ secondary_style }}">The site had no rules or notices.</p>
        {%- else %}
        <p style="{{ secondary_style }}">Ticked “I have read these” on {{ report.rules_acknowledged_at }}</p>
        <ol style="margin:0;padding-left:28px">
          {%- for notice in report.notices %}
          <li style="margin-top:6px">{% for line in notice.lines() %}{{ line }}<br>{% endfor %}</li>
          {%- endfor %}
        </ol>
        {%- endif %}

        <h2 style="{{ heading_style }}">Safety documents</h2>
        {%- for document in report.documents %}
        <div style="padding:8px 0;border-bottom:1px solid #DDE3DE">
          {{ document.title }}
          <p style="{{ secondary_style }}">Version {{ document.version_number }} · {% if document.required %}Required{% else %}Optional{% endif %} · {% if document.is_opened %}<strong style="color:#17702F">Opened</strong>{% else %}Not opened{% endif %}</p>
        </div>
        {%- else %}
        <p style="{{ secondary_style }}">The site had no safety documents.</p>
        {%- endfor %}

        <h2 style="{{ heading_style }}">Signature</h2>
        {%- if has_inline_photos %}
        <img src="cid:{{ report.signature_media_id }}" width="260" alt="Signature of {{ report.full_name }}" style="display:block;max-width:100%;margin-bottom:8px;border-bottom:1px solid #0F1A13;background:#FFFFFF">
        {%- endif %}
        <p style="{{ secondary_style }}">{{ report.full_name }} · {{ report.completed_at }}</p>

        <p style="margin:24px 0 0;padding:12px 16px;border-radius:14px;background:#E1F6E3;font-size:14px;font-weight:600;color:#17702F">The attached PDF holds the full report, with the photos and the signature.</p>
      </td>
    </tr>
    <tr>
      <td style="padding:16px 24px;font-size:12px;line-height:18px;color:#55635A">
        Sent by Tallygate to this site’s report address, which a site manager can change in the app.<br>
        Times in {{ report.time_zone }} · Reference {{ report.reference }}
      </td>
    </tr>
  </table>
</body>
</html>
