<resources>
    <string name="widget_name">Vandtemperatur</string>
    <string name="widget_description">Vandtemperaturen ved dit faste badested.</string>
    <string name="widget_open_app">Åbn Isvak for at komme i gang</string>
    <string name="health_rationale_title">Isvak og dine sundhedsdata</string>
    <string name="health_rationale_text">Slår du sundhedssynkronisering til, gemmer Isvak hvert dyp som svømning i åbent vand med starttid og varighed. Når du redigerer eller sletter et dyp, ændres eller fjernes træningen.\n\nIsvak læser intet fra Health Connect og sender intet derfra til nogen.\n\nDu kan slå synkroniseringen fra i Isvaks indstillinger eller trække tilladelsen tilbage i Health Connect. Gemte træninger bliver da liggende, til du sletter dem der.</string>
</resources>
