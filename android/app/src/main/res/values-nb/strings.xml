<resources>
    <string name="widget_name">Badetemperatur</string>
    <string name="widget_description">Badetemperaturen på din faste badeplass.</string>
    <string name="widget_open_app">Åpne Isvak for å komme i gang</string>
    <string name="health_rationale_title">Isvak og helsedataene dine</string>
    <string name="health_rationale_text">Slår du på helsesynkronisering, lagrer Isvak hvert bad som svømming i åpent vann, med starttid og varighet. Når du redigerer eller sletter et bad, endres eller fjernes økten.\n\nIsvak leser ingenting fra Health Connect og sender ingenting derfra til noen.\n\nDu kan slå av synkroniseringen i Isvaks innstillinger eller trekke tilbake tillatelsen i Health Connect. Lagrede økter blir da liggende til du sletter dem der.</string>
</resources>
